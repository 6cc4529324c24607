import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';

export const EDITOR_TOOLBAR_HEIGHT = 53;

/** An editor's bottom bar, which stays above the keyboard. `children` go above the buttons. */
export function EditorToolbar({ buttons, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
        {children}
        <View role="toolbar" className="flex-row justify-around py-1">
          {buttons.map(({ id, icon, label, color, onPress }) => (
            <IconButton key={id} icon={icon} label={label} color={color} onPress={onPress} />
          ))}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
