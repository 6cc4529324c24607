import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { RowSeparator } from '../components/RowSeparator';
import licenses from '../generated/licenses.json';

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen background="surface">
      <NavigationHeader title={t('routes.Licenses')} />
      <FlatList
        data={licenses.libraries}
        initialNumToRender={16}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item: { name, license, paragraphIndexes } }) => (
          <View className="px-1">
            <ListRow
              label={name}
              value={license}
              onPress={() => navigation.navigate('LicenseText', { name, paragraphIndexes })}
            />
          </View>
        )}
      />
    </Screen>
  );
}
