import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { getErrorMessage } from '../../../shared/i18n';
import { hasKeyword, splitKeywords } from '../lib/keywords';
import { useAddKeywords, useRecentKeywords } from '../queries/photoQueries';

const MAX_SUGGESTION_COUNT = 4;

function KeywordForm({ photo, text, onChangeText, onAdded }) {
  const { t } = useTranslation('photos');
  const [initialText] = useState(text);
  const { data: recentKeywords = [] } = useRecentKeywords();
  // The field shows the error, in place of the default toast.
  const addition = useAddKeywords({ onSuccess: onAdded, onError: undefined });
  const suggestions = recentKeywords
    .filter((keyword) => !hasKeyword(photo.keywords, keyword))
    .slice(0, MAX_SUGGESTION_COUNT);

  function submitKeywords(...suggestedKeywords) {
    const keywords = [...splitKeywords(text), ...suggestedKeywords];
    addition.mutate({ photoId: photo.id, keywords });
  }

  function handleChangeText(nextText) {
    onChangeText(nextText);
    addition.reset();
  }

  return (
    <View className="gap-2">
      <TextField
        isInSheet
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        label={t('keywords.field')}
        isLabelVisible={false}
        placeholder={t('keywords.placeholder')}
        defaultValue={initialText}
        errorMessage={addition.error && getErrorMessage(addition.error)}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitKeywords()}
      />
      <Typography variant="caption" color="textMuted" className="px-1">
        {t('keywords.hint')}
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((keyword) => (
          <Chip
            key={keyword}
            label={keyword}
            accessibilityLabel={t('keywords.addSuggestion', { keyword })}
            icon={Plus}
            isOutlined
            onPress={() => submitKeywords(keyword)}
          />
        ))}
      </View>
      <Button label={t('keywords.add')} onPress={submitKeywords} />
    </View>
  );
}

/** Text that was typed but not added is still there when the sheet reopens. */
export function KeywordSheet({ photo, isOpen, onClose }) {
  const { t } = useTranslation('photos');
  const [text, setText] = useState('');

  function handleAdded() {
    setText('');
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('keywords.addTitle')}>
      <KeywordForm photo={photo} text={text} onChangeText={setText} onAdded={handleAdded} />
    </Sheet>
  );
}
