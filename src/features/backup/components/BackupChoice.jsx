import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { RecordCounts } from '../../../shared/components/RecordCounts';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getErrorMessage } from '../../../shared/i18n';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { useBackupCommand, useSnapshot } from '../queries/backupQueries';

function CountsPanel({ title, counts }) {
  return (
    <View role="group" aria-label={title} className="gap-1 rounded-button bg-surfaceMuted py-3">
      <Typography variant="caption" color="textMuted" isStrong className="px-gutter">
        {title}
      </Typography>
      {counts ? (
        <RecordCounts counts={counts} />
      ) : (
        <Skeleton rowCount={1} rowClassName="h-8 rounded-thumbnail" />
      )}
    </View>
  );
}

/** Lets the user restore or replace a backup that this device must not upload into. */
export function BackupChoice({ localCounts }) {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { formatRecentTimestamp } = useDateFormat();
  const { data: snapshot, error, isSuccess, refetch } = useSnapshot();
  const replaceBackup = useBackupCommand('replaceBackup');
  const backUpNow = useBackupCommand('backUpNow');

  async function confirmReplacement() {
    const isConfirmed = await requestConfirmation({
      title: t('choice.replaceTitle'),
      message: t('choice.replaceMessage', {
        backupCounts: t('choice.counts', snapshot.recordCounts),
        localCounts: t('choice.counts', localCounts),
      }),
      confirmLabel: t('choice.confirmReplace'),
      isDestructive: true,
    });
    if (isConfirmed) replaceBackup.mutate();
  }

  if (error) {
    const message = getErrorMessage(error);
    return (
      <Notice
        icon={CircleAlert}
        message={message}
        actionLabel={t('banner.retry')}
        onAction={refetch}
      />
    );
  }
  // The backup was deleted after the conflict was found, so there is nothing left to choose.
  if (isSuccess && !snapshot) return <Button label={t('backUpNow')} onPress={backUpNow.mutate} />;

  const backupTitle = snapshot
    ? t('choice.cloudAt', { time: formatRecentTimestamp(snapshot.updatedAt) })
    : t('choice.cloud');
  return (
    <View className="gap-2">
      <CountsPanel title={backupTitle} counts={snapshot?.recordCounts} />
      <CountsPanel title={t('choice.device')} counts={localCounts} />
      <Button
        label={t('choice.restore')}
        onPress={() => navigation.navigate('Restore')}
        className="mt-2"
      />
      <Button
        variant="outlined"
        label={t('choice.replace')}
        isDisabled={!snapshot}
        isLoading={replaceBackup.isPending}
        onPress={confirmReplacement}
      />
    </View>
  );
}
