import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BACKGROUND_CLASSES = { background: 'bg-background', surface: 'bg-surface' };

/** Set `hasBottomInset` to false where a tab bar, a toolbar or a list handles the bottom inset. */
export function Screen({ background = 'background', hasBottomInset = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${BACKGROUND_CLASSES[background]}`}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}
