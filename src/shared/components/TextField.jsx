import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { TextInput, View } from 'react-native';

import { Typography } from './Typography';
import { useTheme } from '../styles/theme';
import { fontSize, spacing } from '../styles/tokens';

// BottomSheetTextInput takes no class name.
const INPUT_STYLE = {
  minHeight: spacing.buttonHeight - 2,
  paddingHorizontal: spacing.gutter,
  fontFamily: 'PretendardJP-Regular',
  fontSize: fontSize.body,
};

/** Returns the props that give a TextInput the theme's placeholder, caret and keyboard. */
export function useTextInputTheme() {
  const { colors, colorScheme } = useTheme();
  return {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    keyboardAppearance: colorScheme,
  };
}

/**
 * A single-line field. Pass `defaultValue`: a controlled `value` or a `maxLength` interrupts
 * Japanese IME composition on iOS.
 */
export function TextField({
  label,
  isLabelVisible = true,
  errorMessage,
  isInSheet = false,
  className = '',
  ...inputProps
}) {
  const { colors } = useTheme();
  const themeProps = useTextInputTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View className={`gap-1.5 ${className}`}>
      {isLabelVisible && (
        <Typography aria-hidden variant="caption" color="textMuted" isStrong className="px-1">
          {label}
        </Typography>
      )}
      <View
        className={`rounded-button border bg-surfaceMuted ${errorMessage ? 'border-danger' : 'border-surfaceMuted'}`}
      >
        <Input
          aria-label={label}
          style={[INPUT_STYLE, { color: colors.text }]}
          {...themeProps}
          {...inputProps}
        />
      </View>
      {errorMessage ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
          className="px-1"
        >
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  );
}
