import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { ListSection } from '../../../shared/components/ListSection';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';

/** Lets the user choose among the current backup and the replaced ones. */
export function BackupList({ backups, selectedId, onSelect }) {
  const { t } = useTranslation('backup');
  const { formatTimestamp } = useDateFormat();
  return (
    <ListSection title={t('restore.backupsTitle')}>
      {backups.map(({ backupId, updatedAt, expiresAt }) => {
        const label = formatTimestamp(updatedAt, 'fullDateTime');
        const description = expiresAt
          ? t('restore.replacedBackup', { date: formatTimestamp(expiresAt, 'monthDay') })
          : t('restore.currentBackup');
        return (
          <Pressable
            key={backupId}
            role="radio"
            aria-label={`${label}, ${description}`}
            aria-checked={backupId === selectedId}
            onPress={() => onSelect(backupId)}
            className="flex-row items-center gap-2 px-gutter py-2.5 active:bg-surfaceMuted"
          >
            <View className="flex-1">
              <Typography variant="label">{label}</Typography>
              <Typography variant="caption" color="textMuted">
                {description}
              </Typography>
            </View>
            {backupId === selectedId && <Icon icon={Check} color="accent" />}
          </Pressable>
        );
      })}
    </ListSection>
  );
}
