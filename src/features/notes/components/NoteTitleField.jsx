import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../shared/components/FieldError';
import { UncontrolledTextInput } from '../../../shared/components/UncontrolledTextInput';
import { countCharacters, MAX_NOTE_TITLE_LENGTH } from '../../../shared/lib/limits';

export function NoteTitleField({ initialTitle, autoFocus, onChange, onSubmit }) {
  const { t } = useTranslation('notes');
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChangeText(text) {
    // The field is multiline so that it wraps, which lets a paste bring line breaks.
    const title = text.replace(/[\r\n]+/g, ' ');
    setIsTooLong(countCharacters(title) > MAX_NOTE_TITLE_LENGTH);
    onChange(title);
  }

  return (
    <>
      <UncontrolledTextInput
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
      />
      {isTooLong && (
        <FieldError
          message={t('errors.title_too_long', { limit: MAX_NOTE_TITLE_LENGTH })}
          className=""
        />
      )}
    </>
  );
}
