import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Typography } from '../../../shared/components/Typography';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { useEmptyTrash } from '../queries/trashQueries';

export function EmptyTrashButton() {
  const { t } = useTranslation('trash');
  const emptyTrash = useEmptyTrash();

  async function confirmEmptyTrash() {
    const isConfirmed = await requestConfirmation({
      title: t('emptyDialog.title'),
      message: t('emptyDialog.message'),
      confirmLabel: t('deleteForever'),
      isDestructive: true,
    });
    if (isConfirmed) emptyTrash.mutate();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('emptyTrash')}
      disabled={emptyTrash.isPending}
      onPress={confirmEmptyTrash}
      className={`min-h-minTouchTarget justify-center px-3 active:opacity-60 ${emptyTrash.isPending ? 'opacity-40' : ''}`}
    >
      <Typography variant="label" color="danger" isStrong maxFontSizeMultiplier={1.4}>
        {t('emptyTrash')}
      </Typography>
    </Pressable>
  );
}
