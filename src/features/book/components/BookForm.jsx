import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodFields } from './PeriodFields';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { countCharacters } from '../../../shared/lib/limits';

// Three lines on the cover.
const MAX_TITLE_LENGTH = 40;

export function BookForm({
  period,
  title,
  hasEntries,
  hasFailed,
  onPeriodChange,
  onTitleChange,
  onSubmit,
}) {
  const { t } = useTranslation('book');
  const [initialTitle] = useState(title);
  const isTitleTooLong = countCharacters(title.trim()) > MAX_TITLE_LENGTH;
  return (
    <View className="gap-3">
      <PeriodFields period={period} onChange={onPeriodChange} />
      <TextField
        label={t('coverTitle')}
        placeholder={t('defaultTitle')}
        defaultValue={initialTitle}
        onChangeText={onTitleChange}
        returnKeyType="done"
        errorMessage={isTitleTooLong && t('errors.title_too_long', { limit: MAX_TITLE_LENGTH })}
        className="rounded-card bg-surface p-gutter pt-3"
      />
      {hasFailed && <Notice icon={CircleAlert} message={t('failed')} />}
      <Button
        icon={BookOpen}
        label={t('create')}
        isDisabled={!hasEntries || isTitleTooLong}
        onPress={onSubmit}
        className="mt-1"
      />
      <Typography variant="caption" color="textMuted" className="px-1">
        {t('description')}
      </Typography>
    </View>
  );
}
