import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Mascot } from '../../../shared/components/Mascot';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { LinkRow } from '../components/LinkRow';

const PRIVACY_TOPICS = ['noAccount', 'holidays', 'signIn', 'backup', 'sharing', 'systemBackup'];

export function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <NavigationHeader title={t('routes.About')} />
      <ScrollView contentContainerClassName="gap-5 px-screenMargin pb-6">
        <View className="items-center">
          <Mascot size={96} />
          <Typography variant="title">{t('appName')}</Typography>
          <Typography variant="caption" color="textMuted">
            {t('version', { version: Constants.expoConfig.version })}
          </Typography>
        </View>
        <ListSection title={t('privacy.title')} footer={t('privacy.footer')}>
          {PRIVACY_TOPICS.map((topic) => (
            <View key={topic} accessible className="py-1">
              <ListRow
                label={t(`privacy.${topic}.label`)}
                description={t(`privacy.${topic}.description`)}
              />
            </View>
          ))}
        </ListSection>
        <ListSection>
          <LinkRow routeName="Licenses" />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}
