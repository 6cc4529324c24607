import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListSection } from '../../../shared/components/ListSection';
import { Screen } from '../../../shared/components/Screen';
import { TitleHeader } from '../../../shared/components/TitleHeader';
import { LANGUAGE_OPTIONS } from '../../../shared/stores/settingsSchema';
import { AppLockSettings } from '../../appLock/components/AppLockSettings';
import { NotificationNotice } from '../../reminders/components/NotificationNotice';
import { useHasActiveReminders } from '../../reminders/queries/reminderQueries';
import { CalendarSection } from '../components/CalendarSection';
import { LinkRow } from '../components/LinkRow';
import { OptionRow } from '../components/OptionRow';
import { PremiumRow } from '../components/PremiumRow';
import { ThemePicker } from '../components/ThemePicker';
import { TrashRow } from '../components/TrashRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { data: hasActiveReminders } = useHasActiveReminders();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader caption={t('appName')} title={t('tabs.Settings')} />
      <ScrollView ref={scrollRef} contentContainerClassName="gap-5 px-screenMargin pb-8 pt-2">
        {hasActiveReminders && <NotificationNotice />}
        <ListSection>
          <PremiumRow />
          <LinkRow routeName="AccountBackup" />
        </ListSection>
        <ListSection title={t('theme.label')}>
          <ThemePicker />
        </ListSection>
        <CalendarSection />
        <ListSection title={t('sections.general')}>
          <LinkRow routeName="Children" />
          <LinkRow routeName="ButtonLayout" />
          <OptionRow settingKey="language" options={LANGUAGE_OPTIONS} />
        </ListSection>
        <AppLockSettings />
        <ListSection title={t('sections.data')}>
          <LinkRow routeName="Book" />
          <LinkRow routeName="Export" />
          <LinkRow routeName="Import" />
          <TrashRow />
        </ListSection>
        <ListSection>
          <LinkRow routeName="About" />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}
