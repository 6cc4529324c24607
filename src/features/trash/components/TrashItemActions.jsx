import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Typography } from '../../../shared/components/Typography';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showToast } from '../../../shared/stores/toastStore';
import { usePurgeItem, useRestoreItem } from '../queries/trashQueries';

export function TrashItemActions({ type, id, willMerge }) {
  const { t } = useTranslation('trash');
  const navigation = useNavigation();
  const restoreItem = useRestoreItem();
  const purgeItem = usePurgeItem();

  function closePreview(message) {
    navigation.popTo('Trash');
    showToast(message);
  }

  async function confirmPurge() {
    const isConfirmed = await requestConfirmation({
      title: t('purgeDialog.title'),
      message: t(`purgeDialog.${type}`),
      confirmLabel: t('deleteForever'),
      isDestructive: true,
    });
    if (isConfirmed) purgeItem.mutate({ type, id }, { onSuccess: () => closePreview(t('purged')) });
  }

  return (
    <View className="gap-2 border-t border-border px-screenMargin py-3">
      {willMerge && (
        <Typography variant="caption" color="textMuted">
          {t('willMerge')}
        </Typography>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="muted"
          label={t('deleteForever')}
          isLoading={purgeItem.isPending}
          onPress={confirmPurge}
          className="grow"
        />
        <Button
          label={t('restore')}
          isLoading={restoreItem.isPending}
          onPress={() =>
            restoreItem.mutate({ type, id }, { onSuccess: () => closePreview(t('restored')) })
          }
          className="min-w-[45%] grow"
        />
      </View>
    </View>
  );
}
