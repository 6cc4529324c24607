import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { countCharacters } from '../../../shared/lib/limits';
import { splitSearchTerms } from '../../../shared/lib/searchText';
import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';
import { MAX_QUERY_LENGTH } from '../lib/searchPage';

function SearchContent({ query }) {
  const { t } = useTranslation('search');
  if (countCharacters(query) > MAX_QUERY_LENGTH) {
    return (
      <EmptyState
        pose="worried"
        title={t('tooLong.title')}
        message={t('tooLong.message', { limit: MAX_QUERY_LENGTH })}
      />
    );
  }
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return <EmptyState pose="searching" title={t('prompt.title')} message={t('prompt.message')} />;
  }
  return <SearchResults terms={terms} />;
}

export function SearchScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader>
        <SearchField onSearch={setQuery} />
      </NavigationHeader>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchContent query={query} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
