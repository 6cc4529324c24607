import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { showErrorToast } from '../shared/stores/toastStore';
import { useTheme } from '../shared/styles/theme';

// The picker runs in UTC, where every time of day exists exactly once.
function buildPickerProps(time, onChange) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_, date) => onChange(date.toISOString().slice(11, 16)),
  };
}

function InlineTimePicker({ label, value, onChange }) {
  const { i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <View className="items-center">
      <DateTimePicker
        {...buildPickerProps(value, onChange)}
        accessibilityLabel={label}
        display="spinner"
        locale={i18n.language}
        textColor={colors.text}
        themeVariant={colorScheme}
      />
    </View>
  );
}

function DialogTimePicker({ value, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerProps(value, (time) => {
        onChange(time);
        onClose();
      }),
      is24Hour: i18n.language === 'ja',
      positiveButton: { label: t('ok'), textColor: colors.accent },
      negativeButton: { label: t('cancel'), textColor: colors.accent },
      onDismiss: onClose,
      onError(error) {
        showErrorToast(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

/**
 * Picks an 'HH:mm' `value` while it is mounted: inline wheels on iOS, and on Android a dialog,
 * which calls `onClose` when it closes.
 */
export const TimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;
