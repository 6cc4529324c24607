import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { TextInput, View } from 'react-native';

import { FieldError } from './FieldError';
import { Typography } from './Typography';
import { UncontrolledTextInput } from './UncontrolledTextInput';
import { useTheme } from '../styles/theme';
import { fontSize, spacing } from '../styles/tokens';

// BottomSheetTextInput takes no class name.
const INPUT_STYLE = {
  minHeight: spacing.buttonHeight - 2,
  paddingHorizontal: spacing.gutter,
  fontFamily: 'PretendardJP-Regular',
  fontSize: fontSize.body,
};

/** A labelled single-line field. It takes `defaultValue`, as UncontrolledTextInput does. */
export function TextField({
  label,
  isLabelVisible = true,
  errorMessage,
  isInSheet = false,
  className = '',
  ...inputProps
}) {
  const { colors } = useTheme();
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
        <UncontrolledTextInput
          Input={isInSheet ? BottomSheetTextInput : TextInput}
          aria-label={label}
          style={[INPUT_STYLE, { color: colors.text }]}
          {...inputProps}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
