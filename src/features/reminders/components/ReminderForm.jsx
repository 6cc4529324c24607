import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { FieldError } from '../../../shared/components/FieldError';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { SNOOZE_MINUTE_OPTIONS } from '../../../shared/database/reminders';
import { useServices } from '../../../shared/hooks/useServices';
import { getErrorMessage } from '../../../shared/i18n';
import { formatReminderTime, getDefaultTime } from '../lib/reminderTime';
import { useCreateReminder } from '../queries/reminderQueries';

function SnoozePicker({ value, onChange }) {
  const { t } = useTranslation('reminders');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Typography variant="label" color="textMuted">
        {t('form.snooze')}
      </Typography>
      <View
        role="radiogroup"
        aria-label={t('form.snooze')}
        className="max-w-full flex-row flex-wrap gap-x-1.5"
      >
        {SNOOZE_MINUTE_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            size="large"
            label={t('form.minutes', { minutes })}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
    </View>
  );
}

export function ReminderForm({ date, title, onChangeTitle, onCreated }) {
  const { t, i18n } = useTranslation('reminders');
  const { TimePicker } = useServices();
  const [initialTitle] = useState(title);
  const [time, setTime] = useState(() => getDefaultTime(date));
  const [snoozeMinutes, setSnoozeMinutes] = useState(SNOOZE_MINUTE_OPTIONS[0]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    mutate: createReminder,
    reset: resetMutation,
    error,
    isPending,
  } = useCreateReminder(onCreated);
  const timeLabel = formatReminderTime({ date, time }, i18n.language);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function changeTime(nextTime) {
    setTime(nextTime);
    if (error) resetMutation();
  }

  function changeTitle(nextTitle) {
    onChangeTitle(nextTitle);
    if (error) resetMutation();
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label={`${t('form.time')}, ${timeLabel}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          className={`min-h-buttonHeight justify-center rounded-button px-gutter active:opacity-60 ${isPickerOpen ? 'bg-accentMuted' : 'bg-surfaceMuted'}`}
        >
          <Typography isStrong color={isPickerOpen ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
            {timeLabel}
          </Typography>
        </Pressable>
        <TextField
          isInSheet
          label={t('form.title')}
          isLabelVisible={false}
          placeholder={t('form.title')}
          defaultValue={initialTitle}
          returnKeyType="done"
          onChangeText={changeTitle}
          onFocus={() => setIsPickerOpen(false)}
          className="flex-1"
        />
      </View>
      <FieldError message={error && getErrorMessage(error)} className="-mt-1 px-1" />
      {isPickerOpen && (
        <TimePicker
          label={t('form.time')}
          value={time}
          onChange={changeTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <SnoozePicker value={snoozeMinutes} onChange={setSnoozeMinutes} />
      <Button
        label={t('form.add')}
        isLoading={isPending}
        onPress={() => createReminder({ date, time, title, snoozeMinutes })}
      />
    </View>
  );
}
