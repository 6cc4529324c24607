import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Underline from 'lucide-react-native/icons/underline';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../shared/components/Icon';

const FORMAT_ICONS = {
  bold: Bold,
  italic: Italic,
  underline: Underline,
  heading: Heading1,
  subheading: Heading2,
  taskList: ListTodo,
  bulletList: List,
  orderedList: ListOrdered,
};

/** Below 360 points the row scrolls, and its wider buttons cut an icon in half to show that. */
export function FormatBar({ bridge }) {
  const { t } = useTranslation('notes');
  const activeFormats = useStore(bridge.store, (state) => state.activeFormats);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="border-b border-surfaceMuted"
      contentContainerClassName="grow justify-around px-1 py-1"
    >
      {Object.entries(FORMAT_ICONS).map(([name, icon]) => {
        const isActive = Boolean(activeFormats[name]);
        return (
          <Pressable
            key={name}
            role="switch"
            aria-label={t(`formats.${name}`)}
            aria-checked={isActive}
            onPress={() => bridge.applyFormat(name)}
            className={`h-minTouchTarget w-12 items-center justify-center rounded-thumbnail active:opacity-60 min-[360px]:w-11 ${isActive ? 'bg-accentMuted' : 'bg-surface'}`}
          >
            <Icon icon={icon} color={isActive ? 'accent' : 'text'} size={20} />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
