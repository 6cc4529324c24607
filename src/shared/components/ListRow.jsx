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
      {/* A value that does not fit beside the label wraps below it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-2.5">
        <View className="max-w-full">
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
          <Typography variant="label" color="textMuted" className="max-w-full">
            {value}
          </Typography>
        ) : null}
      </View>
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
