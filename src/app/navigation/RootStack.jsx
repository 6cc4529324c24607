import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HomeTabs } from './HomeTabs';
import { accountRoutes } from '../../features/account/routes';
import { archiveRoutes } from '../../features/archive/routes';
import { backupRoutes } from '../../features/backup/routes';
import { bookRoutes } from '../../features/book/routes';
import { calendarRoutes } from '../../features/calendar/routes';
import { childProfilesRoutes } from '../../features/childProfiles/routes';
import { diaryRoutes } from '../../features/diary/routes';
import { notesRoutes } from '../../features/notes/routes';
import { photosRoutes } from '../../features/photos/routes';
import { searchRoutes } from '../../features/search/routes';
import { settingsRoutes } from '../../features/settings/routes';
import { trashRoutes } from '../../features/trash/routes';

const Stack = createNativeStackNavigator();

// Each route has `getComponent`, so a screen's modules are evaluated when it first opens.
const FEATURE_ROUTES = [
  ...accountRoutes,
  ...archiveRoutes,
  ...backupRoutes,
  ...bookRoutes,
  ...calendarRoutes,
  ...childProfilesRoutes,
  ...diaryRoutes,
  ...notesRoutes,
  ...photosRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...trashRoutes,
];

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {FEATURE_ROUTES.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
