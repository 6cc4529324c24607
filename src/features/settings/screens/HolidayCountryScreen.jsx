import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/components/TextField';
import { DEFAULT_SETTINGS } from '../../../shared/stores/settingsSchema';
import { useSetting } from '../../../shared/stores/settingsStore';
import { RowSeparator } from '../components/RowSeparator';
import { changeSetting } from '../lib/changeSetting';
import { filterCountries, listCountries } from '../lib/countries';

const FILL_STYLE = { flex: 1 };

function CountryRow({ name, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className="px-1 active:bg-surfaceMuted"
    >
      <ListRow label={name}>{isSelected && <Icon icon={Check} color="accent" />}</ListRow>
    </Pressable>
  );
}

export function HolidayCountryScreen({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const { language } = i18n;
  const selectedCode = useSetting('holidayCountry');
  const [pinnedCodes] = useState([selectedCode, DEFAULT_SETTINGS.holidayCountry]);
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(language, pinnedCodes), [language, pinnedCodes]);
  const matches = filterCountries(countries, query);

  function selectCountry(code) {
    changeSetting('holidayCountry', code);
    navigation.goBack();
  }

  return (
    <Screen background="surface">
      <NavigationHeader title={t('routes.HolidayCountry')} />
      <View className="px-screenMargin pb-2">
        <TextField
          label={t('countrySearch.label')}
          isLabelVisible={false}
          placeholder={t('countrySearch.label')}
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setQuery}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        {matches.length === 0 ? (
          <EmptyState
            pose="searching"
            title={t('countrySearch.emptyTitle')}
            message={t('countrySearch.emptyMessage')}
          />
        ) : (
          <FlatList
            data={matches}
            keyExtractor={({ code }) => code}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={RowSeparator}
            renderItem={({ item: country }) => (
              <CountryRow
                name={country[language]}
                isSelected={country.code === selectedCode}
                onPress={() => selectCountry(country.code)}
              />
            )}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
