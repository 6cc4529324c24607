import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { DatePickerSheet } from '../../../shared/components/DatePickerSheet';
import { Icon } from '../../../shared/components/Icon';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getToday } from '../../../shared/lib/dates';

function NameField({ form }) {
  const { t } = useTranslation('childProfiles');
  // A changing defaultValue would set the native text, as a controlled value does.
  const [initialName] = useState(form.draft.name);
  return (
    <TextField
      isInSheet
      label={t('name')}
      placeholder={t('namePlaceholder')}
      defaultValue={initialName}
      autoCapitalize="words"
      returnKeyType="done"
      errorMessage={form.errorMessages.name}
      onChangeText={(name) => form.updateDraft({ name })}
    />
  );
}

function BirthDateField({ birthDate, errorMessage, onPress }) {
  const { t } = useTranslation('childProfiles');
  const { formatDate } = useDateFormat();
  const text = birthDate ? formatDate(birthDate, 'fullDate') : t('chooseBirthDate');
  return (
    <View className="mt-4 gap-1.5">
      <Typography aria-hidden variant="caption" color="textMuted" isStrong className="px-1">
        {t('birthDate')}
      </Typography>
      <Pressable
        role="button"
        aria-label={`${t('birthDate')}, ${text}`}
        onPress={() => onPress()}
        className={`min-h-buttonHeight flex-row items-center gap-2 rounded-button border bg-surfaceMuted px-gutter active:opacity-70 ${errorMessage ? 'border-danger' : 'border-surfaceMuted'}`}
      >
        <Typography color={birthDate ? 'text' : 'textMuted'} className="flex-1">
          {text}
        </Typography>
        <Icon icon={CalendarDays} color="textMuted" size={20} />
      </Pressable>
      {errorMessage ? (
        <Typography role="alert" variant="caption" color="danger" className="px-1">
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  );
}

/** `form` is the result of useChildProfileForm. */
export function ChildProfileSheet({ form }) {
  const { t } = useTranslation('childProfiles');
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { id, birthDate } = form.draft;

  function confirmBirthDate(date) {
    setIsDatePickerOpen(false);
    form.updateDraft({ birthDate: date });
  }

  return (
    <>
      <Sheet title={t(id ? 'edit' : 'add')} isOpen={form.isOpen} onClose={form.closeForm}>
        <NameField form={form} />
        <BirthDateField
          birthDate={birthDate}
          errorMessage={form.errorMessages.birthDate}
          onPress={() => setIsDatePickerOpen(true)}
        />
        <Button
          label={t('save')}
          isDisabled={!form.canSave}
          onPress={form.saveDraft}
          className="mt-6"
        />
        {id ? (
          <Button
            variant="text"
            label={t('remove')}
            onPress={form.removeProfile}
            className="mt-1"
          />
        ) : null}
      </Sheet>
      <DatePickerSheet
        title={t('birthDate')}
        initialValue={birthDate ?? getToday()}
        isOpen={isDatePickerOpen}
        onConfirm={confirmBirthDate}
        onClose={() => setIsDatePickerOpen(false)}
      />
    </>
  );
}
