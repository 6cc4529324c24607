import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Notice } from '../../../shared/components/Notice';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { getErrorMessage } from '../../../shared/i18n';
import { useAccountSession, useSessionState } from '../../account/hooks/useAccountSession';
import { AccountSection } from '../components/AccountSection';
import { BackupOptions } from '../components/BackupOptions';
import { DeletionSection } from '../components/DeletionSection';
import { RejectedChanges } from '../components/RejectedChanges';
import { StatusCard } from '../components/StatusCard';
import { useBackupOverview } from '../queries/backupQueries';

export function AccountBackupScreen() {
  const { t } = useTranslation('backup');
  const insets = useSafeAreaInsets();
  const { refreshAccount } = useAccountSession();
  const { token, account, refreshError } = useSessionState();
  const overviewQuery = useBackupOverview();
  const isSignedIn = Boolean(token && account);

  useEffect(() => {
    refreshAccount();
  }, [refreshAccount]);

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader title={t('title')} />
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <View className="gap-5 px-screenMargin pb-4 pt-1">
              {refreshError && !account && (
                <Notice
                  icon={CircleAlert}
                  message={getErrorMessage(refreshError)}
                  actionLabel={t('banner.retry')}
                  onAction={refreshAccount}
                />
              )}
              <StatusCard overview={overview} />
              {isSignedIn && overview.rejectedChanges.length > 0 && (
                <RejectedChanges changes={overview.rejectedChanges} />
              )}
              <AccountSection />
              {isSignedIn && account.subscription.status !== 'none' && (
                <BackupOptions state={overview.state} />
              )}
              {isSignedIn && <DeletionSection />}
            </View>
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
