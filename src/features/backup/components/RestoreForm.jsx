import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BackupList } from './BackupList';
import { TransferProgress } from './TransferProgress';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { RecordCounts } from '../../../shared/components/RecordCounts';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getErrorMessage } from '../../../shared/i18n';

function BackupCard({ backup, progress }) {
  const { t } = useTranslation('backup');
  const { formatTimestamp } = useDateFormat();
  return (
    <View className="gap-4 rounded-card bg-surface p-[18px]">
      <View accessible>
        <Typography variant="caption" color="textMuted">
          {t('restore.backupDate')}
        </Typography>
        <Typography variant="title">{formatTimestamp(backup.updatedAt, 'fullDateTime')}</Typography>
        {backup.deviceName ? (
          <Typography variant="caption" color="textMuted">
            {t('restore.sourceDevice', { deviceName: backup.deviceName })}
          </Typography>
        ) : null}
      </View>
      <RecordCounts counts={backup.recordCounts} />
      {progress && (
        <TransferProgress label={t(`restore.phases.${progress.phase}`)} progress={progress} />
      )}
    </View>
  );
}

/** `restore` is the result of useRestore. */
export function RestoreForm({ snapshot, restore }) {
  const { t } = useTranslation('backup');
  const [selectedId, setSelectedId] = useState(snapshot.backupId);
  const { progress, error } = restore;
  const backups = [snapshot, ...snapshot.replacedBackups];
  const backup = backups.find(({ backupId }) => backupId === selectedId) ?? snapshot;

  return (
    <>
      <ScrollView contentContainerClassName="gap-4 px-screenMargin pb-4 pt-1">
        {error && (
          <Notice icon={CircleAlert} message={getErrorMessage(error, t('restore.failed'))} />
        )}
        <BackupCard backup={backup} progress={progress} />
        {backup.pendingChangeCount > 0 && (
          <Notice
            tone="neutral"
            icon={Info}
            message={t('restore.sourcePending', { count: backup.pendingChangeCount })}
          />
        )}
        <Typography variant="label" color="textMuted" className="px-1">
          {t('restore.safetyNote')}
        </Typography>
        {backups.length > 1 && !progress && (
          <BackupList backups={backups} selectedId={backup.backupId} onSelect={setSelectedId} />
        )}
      </ScrollView>
      <View className="px-screenMargin pb-3 pt-2">
        {progress ? (
          <Button
            variant="outlined"
            label={t('restore.stop')}
            isDisabled={!restore.canStop}
            onPress={restore.stopRestore}
          />
        ) : (
          <Button
            label={error ? t('retry') : t('restore.start')}
            onPress={() => restore.startRestore(backup)}
          />
        )}
      </View>
    </>
  );
}
