import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showToast } from '../../../shared/stores/toastStore';
import { useBackupCommand } from '../queries/backupQueries';

function DeletionRow({ commandName }) {
  const { t } = useTranslation('backup');
  const deletion = useBackupCommand(commandName, {
    onSuccess: () => showToast(t(`${commandName}.done`)),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t(`${commandName}.title`),
      message: t(`${commandName}.message`),
      confirmLabel: t('confirmDeletion'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListRow
      isDestructive
      label={t(`${commandName}.label`)}
      value={deletion.isPending ? t('deleting') : undefined}
      onPress={deletion.isPending ? undefined : confirmDeletion}
    />
  );
}

export function DeletionSection() {
  return (
    <ListSection>
      <DeletionRow commandName="deleteCloudCopy" />
      <DeletionRow commandName="deleteAccount" />
    </ListSection>
  );
}
