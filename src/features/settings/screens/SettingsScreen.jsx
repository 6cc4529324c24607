import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListSection } from '../../../shared/components/ListSection';
import { Screen } from '../../../shared/components/Screen';
import { TitleHeader } from '../../../shared/components/TitleHeader';
import { LANGUAGE_OPTIONS } from '../../../shared/stores/settingsSchema';
import { LinkRow } from '../components/LinkRow';
import { OptionRow } from '../components/OptionRow';
import { PremiumRow } from '../components/PremiumRow';
import { ThemePicker } from '../components/ThemePicker';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader caption={t('appName')} title={t('tabs.Settings')} />
      <ScrollView ref={scrollRef} contentContainerClassName="gap-5 px-screenMargin pb-8 pt-2">
        <ListSection>
          <PremiumRow />
          <LinkRow routeName="AccountBackup" />
        </ListSection>
        <ListSection title={t('theme.label')}>
          <ThemePicker />
        </ListSection>
        <ListSection title={t('sections.general')}>
          <LinkRow routeName="Children" />
          <OptionRow settingKey="language" options={LANGUAGE_OPTIONS} />
        </ListSection>
        <ListSection title={t('sections.data')}>
          <LinkRow routeName="Book" />
          <LinkRow routeName="Export" />
          <LinkRow routeName="Import" />
          <LinkRow routeName="Trash" />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}
