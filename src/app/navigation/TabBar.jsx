import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../shared/components/Icon';
import { Typography } from '../../shared/components/Typography';

const TAB_ICONS = { Calendar: CalendarDays, Notes: NotebookPen, Folders: Folder, Settings };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const label = t(`tabs.${route.name}`);
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            className="flex-1 items-center gap-1 pb-1.5 pt-2.5 active:opacity-60"
          >
            <Icon icon={TAB_ICONS[route.name]} color={isSelected ? 'accent' : 'textMuted'} />
            <Typography
              variant="cell"
              color={isSelected ? 'text' : 'textMuted'}
              isStrong={isSelected}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
