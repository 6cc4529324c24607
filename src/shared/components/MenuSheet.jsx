import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

/**
 * A sheet of actions or options, which closes on a choice. An item is
 * `{id, label, onPress, icon?, leading?, isDestructive?, isSelected?}`.
 */
export function MenuSheet({ items, onClose, ...sheetProps }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {items.map((item) => {
        const color = item.isDestructive ? 'danger' : 'text';
        return (
          <Pressable
            key={item.id}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-label={item.label}
            aria-checked={item.isSelected}
            onPress={() => selectItem(item)}
            className="-mx-2 min-h-[52px] flex-row items-center gap-3.5 rounded-thumbnail px-2 py-2 active:bg-surfaceMuted"
          >
            {item.icon ? <Icon icon={item.icon} color={color} /> : item.leading}
            <Typography color={color} isStrong={item.isSelected} className="flex-1">
              {item.label}
            </Typography>
            {item.isSelected && <Icon icon={Check} color="accent" />}
          </Pressable>
        );
      })}
    </Sheet>
  );
}
