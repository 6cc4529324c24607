import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProviders } from '../../src/app/AppProviders';
import { AppTheme } from '../../src/app/AppTheme';
import { RootStack } from '../../src/app/navigation/RootStack';

/** Advances the fake clock and renders the resulting updates. */
export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setAppState(state) {
  return act(async () => AppState.emitChange(state));
}

/** Renders the app on `services` from createTestServices, at `routeName` if it is given. */
export async function renderApp(services, routeName, routeParameters) {
  let navigation;
  render(
    <GestureHandlerRootView>
      <AppTheme>
        <AppProviders services={services} database={services.database}>
          <RootStack />
          <NavigationContainerRefContext.Consumer>
            {(value) => void (navigation = value)}
          </NavigationContainerRefContext.Consumer>
        </AppProviders>
      </AppTheme>
    </GestureHandlerRootView>,
  );
  await advanceTime(50);
  if (routeName) {
    await act(async () => navigation.navigate(routeName, routeParameters));
    await advanceTime(50);
  }
  return { navigation };
}
