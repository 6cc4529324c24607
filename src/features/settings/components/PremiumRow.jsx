import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Mascot } from '../../../shared/components/Mascot';
import { Typography } from '../../../shared/components/Typography';

export function PremiumRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('routes.Premium')}
      accessibilityHint={t('premiumDescription')}
      onPress={() => navigation.navigate('Premium')}
      className="flex-row items-center gap-3 px-gutter py-2 active:bg-surfaceMuted"
    >
      <Mascot size={56} />
      <View className="flex-1">
        <Typography variant="heading">{t('routes.Premium')}</Typography>
        <Typography variant="caption" color="textMuted">
          {t('premiumDescription')}
        </Typography>
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Pressable>
  );
}
