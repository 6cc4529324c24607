import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';

export function LinkRow({ routeName, value }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      label={t(`routes.${routeName}`)}
      value={value}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
