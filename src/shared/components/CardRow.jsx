import { Pressable } from 'react-native';

/** A pressable row of a card that a virtualised list draws row by row. */
export function CardRow({ label, isFirst, isLast, onPress, className = '', children }) {
  const topClass = isFirst ? 'rounded-t-card' : 'border-t border-surfaceMuted';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`bg-surface px-gutter py-3 active:bg-surfaceMuted ${topClass} ${isLast ? 'rounded-b-card' : ''} ${className}`}
    >
      {children}
    </Pressable>
  );
}
