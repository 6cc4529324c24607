import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useTextInputTheme } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { countCharacters, MAX_NOTE_TITLE_LENGTH } from '../../../shared/lib/limits';

export function NoteTitleField({ initialTitle, autoFocus, onChange, onSubmit }) {
  const { t } = useTranslation('notes');
  const themeProps = useTextInputTheme();
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChangeText(text) {
    // The field is multiline so that it wraps, which lets a paste bring line breaks.
    const title = text.replace(/[\r\n]+/g, ' ');
    setIsTooLong(countCharacters(title) > MAX_NOTE_TITLE_LENGTH);
    onChange(title);
  }

  return (
    <>
      <TextInput
        aria-label={t('editor.title')}
        placeholder={t('editor.title')}
        defaultValue={initialTitle}
        autoFocus={autoFocus}
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        maxFontSizeMultiplier={1.5}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        className="min-h-minTouchTarget px-0 py-1 font-strong text-[26px] text-text"
        {...themeProps}
      />
      {isTooLong && (
        <Typography role="alert" aria-live="polite" variant="caption" color="danger">
          {t('errors.title_too_long', { limit: MAX_NOTE_TITLE_LENGTH })}
        </Typography>
      )}
    </>
  );
}
