import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../stores/settingsStore';

const BUTTON_ICONS = {
  today: CalendarCheck,
  search: Search,
  media: Images,
  trash: Trash,
  camera: Camera,
  library: Image,
  draw: PenLine,
  reminder: Bell,
  delete: Trash,
};

/**
 * Returns the buttons of `settingKey` (homeButtons or editorButtons) in the user's order, each as
 * `{id, visible, icon, label, isDestructive, onPress}`. `handlers` maps a button id to its
 * `onPress`. `visibleButtons` and `hiddenButtons` hold only the buttons that have a handler.
 */
export function useButtonLayout(settingKey, handlers = {}) {
  const { t } = useTranslation();
  const buttons = useSetting(settingKey).map(({ id, visible }) => ({
    id,
    visible,
    icon: BUTTON_ICONS[id],
    label: t(`buttons.${id}`),
    isDestructive: id === 'delete',
    onPress: handlers[id],
  }));
  return {
    buttons,
    visibleButtons: buttons.filter((button) => button.onPress && button.visible),
    hiddenButtons: buttons.filter((button) => button.onPress && !button.visible),
  };
}
