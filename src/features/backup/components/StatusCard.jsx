import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BackupChoice } from './BackupChoice';
import { TransferProgress } from './TransferProgress';
import { Button } from '../../../shared/components/Button';
import { RecordCounts } from '../../../shared/components/RecordCounts';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getErrorMessage } from '../../../shared/i18n';
import { UserFacingError } from '../../../shared/lib/errors';
import { IconSummary } from '../../account/components/IconSummary';
import { useSessionState } from '../../account/hooks/useAccountSession';
import { useBackupController } from '../hooks/useBackupController';
import { getBackupStatus } from '../lib/backupStatus';
import { useBackupCommand } from '../queries/backupQueries';

const STATUS_ICONS = {
  backedUp: { icon: CloudCheck, color: 'success' },
  running: { icon: CloudUpload },
  pending: { icon: CloudUpload },
  backupExists: { icon: CloudDownload },
  accountChanged: { icon: Cloud },
  offline: { icon: WifiOff, color: 'textMuted' },
  waitingForWifi: { icon: WifiOff, color: 'textMuted' },
  signedOut: { icon: CloudOff, color: 'textMuted' },
  free: { icon: CloudOff, color: 'textMuted' },
  off: { icon: CloudOff, color: 'textMuted' },
};
const ERROR_ICON = { icon: CloudAlert, color: 'danger' };

function StatusAction({ status }) {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const backUpNow = useBackupCommand('backUpNow');
  const startNewBackup = useBackupCommand('startNewBackup');

  if (['sessionEnded', 'moved'].includes(status)) {
    return <Button label={t('signInAgain')} onPress={() => navigation.navigate('SignIn')} />;
  }
  if (['signedOut', 'free', 'expired'].includes(status)) {
    return <Button label={t('backUpNow')} onPress={() => navigation.navigate('Premium')} />;
  }
  if (['accountChanged', 'backupMissing'].includes(status)) {
    const { isPending, mutate } = startNewBackup;
    return <Button label={t('startNewBackup')} isLoading={isPending} onPress={mutate} />;
  }
  return (
    <Button label={t('backUpNow')} isLoading={backUpNow.isPending} onPress={backUpNow.mutate} />
  );
}

export function StatusCard({ overview }) {
  const { state, pendingCount, recordCounts } = overview;
  const { t } = useTranslation('backup');
  const { formatRecentTimestamp } = useDateFormat();
  const session = useSessionState();
  const { progress, network } = useStore(useBackupController().store);
  const status = getBackupStatus({ session, overview, progress, network });
  const lastBackupAt = state.accountId === session.account?.id ? state.lastBackupAt : null;
  const message =
    status === 'failed'
      ? getErrorMessage(new UserFacingError(state.lastErrorCode))
      : t(`status.${status}.message`, {
          count: pendingCount,
          email: session.account?.email,
          defaultValue: '',
        });

  return (
    <View className="gap-4 rounded-card bg-surface p-[18px]">
      <View aria-live="polite" className="gap-3">
        <IconSummary
          {...(STATUS_ICONS[status] ?? ERROR_ICON)}
          title={t(`status.${status}.title`)}
          description={
            lastBackupAt && t('lastBackup', { time: formatRecentTimestamp(lastBackupAt) })
          }
        />
        {message ? (
          <Typography variant="label" color="textMuted">
            {message}
          </Typography>
        ) : null}
      </View>
      {['backupExists', 'diverged'].includes(status) ? (
        <BackupChoice localCounts={recordCounts} />
      ) : (
        <>
          <RecordCounts counts={recordCounts} />
          {status === 'running' ? (
            <TransferProgress label={t('uploading')} progress={progress} />
          ) : (
            <StatusAction status={status} />
          )}
        </>
      )}
    </View>
  );
}
