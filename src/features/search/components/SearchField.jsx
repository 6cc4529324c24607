import debounce from 'lodash.debounce';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { UncontrolledTextInput } from '../../../shared/components/UncontrolledTextInput';

const SEARCH_DELAY_MILLISECONDS = 300;

export function SearchField({ onSearch }) {
  const { t } = useTranslation('search');
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);
  const searchAfterDelay = useMemo(() => debounce(onSearch, SEARCH_DELAY_MILLISECONDS), [onSearch]);

  useEffect(() => searchAfterDelay.cancel, [searchAfterDelay]);

  function handleChangeText(text) {
    setHasText(text !== '');
    searchAfterDelay(text);
  }

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    handleChangeText('');
    searchAfterDelay.flush();
  }

  return (
    <View className="mr-3 flex-1 flex-row items-center gap-2 rounded-button bg-surface pl-gutter pr-1">
      <Icon icon={Search} color="textMuted" size={18} />
      <UncontrolledTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('buttons.search')}
        placeholder={t('placeholder')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={handleChangeText}
        onSubmitEditing={() => searchAfterDelay.flush()}
        className="min-h-buttonHeight w-0 flex-1 font-regular text-[16px] text-text"
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          color="textMuted"
          size={18}
          label={t('clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}
