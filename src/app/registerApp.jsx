import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';

export function registerApp(services) {
  // The splash screen stays until the stored theme is loaded, so no other theme flashes.
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
