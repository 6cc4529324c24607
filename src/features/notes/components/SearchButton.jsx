import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components/IconButton';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('buttons.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
