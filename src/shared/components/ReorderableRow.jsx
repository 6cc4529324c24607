import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

export const HANDLE_WIDTH = 52;
const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };
const DRAGGED_STYLE = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)' };

function getShapeClass(isFirst, isLast) {
  const topClass = isFirst ? 'rounded-t-card border-surface' : 'border-surfaceMuted';
  return isLast ? `${topClass} rounded-b-card` : topClass;
}

/** A row of a ReorderableList. `onMove(offset)` serves screen readers, which cannot drag. */
export function ReorderableRow({
  label,
  index,
  rowCount,
  isDragged,
  onDragStart,
  onMove,
  children,
}) {
  const { t } = useTranslation();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  const actionNames = [!isFirst && 'moveUp', !isLast && 'moveDown'].filter(Boolean);
  return (
    <View
      className={`flex-row overflow-hidden border-t bg-surface ${getShapeClass(isFirst || isDragged, isLast || isDragged)}`}
      style={isDragged ? DRAGGED_STYLE : undefined}
    >
      <View className="flex-1">{children}</View>
      <Pressable
        role="button"
        aria-label={t('reorder.handle', { name: label })}
        aria-selected={isDragged}
        aria-valuetext={t('reorder.position', { position: index + 1, total: rowCount })}
        accessibilityActions={actionNames.map((name) => ({ name, label: t(`reorder.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => onMove(ACTION_OFFSETS[nativeEvent.actionName])}
        onPressIn={onDragStart}
        className="items-center justify-center active:opacity-60"
        style={{ width: HANDLE_WIDTH }}
      >
        <Icon icon={Menu} color={isDragged ? 'accent' : 'textMuted'} size={20} />
      </Pressable>
    </View>
  );
}
