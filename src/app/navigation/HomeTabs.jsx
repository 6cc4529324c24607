import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { BackupBanner } from '../../features/backup/components/BackupBanner';
import { CalendarScreen } from '../../features/calendar/screens/CalendarScreen';
import { HeaderNoticeContext } from '../../shared/components/TitleHeader';

const Tabs = createBottomTabNavigator();
const backupBanner = <BackupBanner />;

export function HomeTabs() {
  return (
    <HeaderNoticeContext value={backupBanner}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen
          name="Notes"
          getComponent={() => require('../../features/notes/screens/NotesScreen').NotesScreen}
        />
        <Tabs.Screen
          name="Folders"
          getComponent={() => require('../../features/notes/screens/FoldersScreen').FoldersScreen}
        />
        <Tabs.Screen
          name="Settings"
          getComponent={() =>
            require('../../features/settings/screens/SettingsScreen').SettingsScreen
          }
        />
      </Tabs.Navigator>
    </HeaderNoticeContext>
  );
}
