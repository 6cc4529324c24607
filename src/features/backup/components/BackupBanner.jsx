import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../../shared/components/Notice';
import { useSessionState } from '../../account/hooks/useAccountSession';
import { useBackupController } from '../hooks/useBackupController';
import { getBannerStatus } from '../lib/backupStatus';
import { useBackupCommand, useBackupState } from '../queries/backupQueries';

const BANNER_CLASS = 'mx-screenMargin mb-2.5';
const NEXT_STEPS = {
  sessionEnded: { labelKey: 'account:signIn.title', routeName: 'SignIn' },
  expired: { labelKey: 'banner.renew', routeName: 'Premium' },
};
const DEFAULT_NEXT_STEP = { labelKey: 'banner.review', routeName: 'AccountBackup' };

function StatusBanner({ session }) {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { data: state } = useBackupState();
  const backUpNow = useBackupCommand('backUpNow');
  const isRunning = useStore(useBackupController().store, ({ progress }) => progress !== null);
  const status = state && getBannerStatus(session, state);
  if (!status) return null;

  if (isRunning || backUpNow.isPending) {
    const message = t('status.running.title');
    return <Notice tone="neutral" icon={CloudUpload} message={message} className={BANNER_CLASS} />;
  }
  const { labelKey, routeName } = NEXT_STEPS[status] ?? DEFAULT_NEXT_STEP;
  return (
    <Notice
      icon={CloudAlert}
      message={t(`banner.${status}`)}
      actionLabel={status === 'failed' ? t('banner.retry') : t(labelKey)}
      onAction={status === 'failed' ? backUpNow.mutate : () => navigation.navigate(routeName)}
      className={BANNER_CLASS}
    />
  );
}

export function BackupBanner() {
  const session = useSessionState();
  return session.account ? <StatusBanner session={session} /> : null;
}
