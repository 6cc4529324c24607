import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Mascot } from '../../../shared/components/Mascot';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { IconSummary } from '../components/IconSummary';
import { PremiumActions } from '../components/PremiumActions';

const BENEFIT_ICONS = { backup: CloudUpload, transfer: Smartphone, free: Heart };
const COMPACT_WINDOW_HEIGHT = 700;

export function PremiumScreen() {
  const { t } = useTranslation('account');
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const headlineVariant = isCompact ? 'title' : 'display';
  return (
    <Screen background="surface">
      <NavigationHeader title={t('premium.title')} />
      <ScrollView
        contentContainerClassName={`grow px-screenMargin ${isCompact ? 'gap-3' : 'gap-5'}`}
      >
        <View className="mb-2 items-center gap-2">
          <Mascot size={isCompact ? 84 : 168} />
          <Typography role="heading" variant={headlineVariant} className="text-center">
            {t('premium.headlineStart')}
            {'\n'}
            <Typography variant={headlineVariant} color="accent">
              {t('premium.headlineEnd')}
            </Typography>
          </Typography>
        </View>
        {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
          <IconSummary
            key={key}
            icon={icon}
            title={t(`premium.benefits.${key}.title`)}
            description={t(`premium.benefits.${key}.description`)}
          />
        ))}
        <PremiumActions />
      </ScrollView>
    </Screen>
  );
}
