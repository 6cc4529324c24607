import { View } from 'react-native';

export function RowSeparator() {
  return <View className="mx-screenMargin h-px bg-surfaceMuted" />;
}
