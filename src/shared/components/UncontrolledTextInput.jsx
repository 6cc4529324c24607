import { useEffect, useRef, useState } from 'react';
import { Dimensions, TextInput } from 'react-native';

import { useTheme } from '../styles/theme';

/**
 * A themed `Input` that takes `defaultValue`. A controlled `value` or a `maxLength` would interrupt
 * Japanese IME composition on iOS.
 */
export function UncontrolledTextInput({
  Input = TextInput,
  defaultValue,
  onChangeText,
  ...inputProps
}) {
  const { colors, colorScheme } = useTheme();
  const textRef = useRef(defaultValue);
  const [mountState, setMountState] = useState(() => ({
    fontScale: Dimensions.get('window').fontScale,
    text: defaultValue,
  }));

  // iOS resets the text to defaultValue when the font scale changes, so the input remounts then.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', ({ window: { fontScale } }) => {
      if (fontScale !== mountState.fontScale) setMountState({ fontScale, text: textRef.current });
    });
    return () => subscription.remove();
  }, [mountState.fontScale]);

  function handleChangeText(text) {
    textRef.current = text;
    onChangeText(text);
  }

  return (
    <Input
      key={mountState.fontScale}
      defaultValue={mountState.text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
    />
  );
}
