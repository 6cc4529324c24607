import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-2 px-gutter';

/** A row of a ListSection. `children`, such as a Toggle, go at the right. */
export function ListRow({
  label,
  description,
  value,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  children,
}) {
  const content = (
    <>
      <View className="flex-1 py-2.5">
        <Typography variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Typography>
        {description ? (
          <Typography variant="caption" color="textMuted">
            {description}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography variant="label" color="textMuted" className="max-w-[65%] py-2.5 text-right">
          {value}
        </Typography>
      ) : null}
      {children}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-surfaceMuted`}
    >
      {content}
    </Pressable>
  );
}
