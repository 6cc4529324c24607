import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { ProgressBar } from '../../../shared/components/ProgressBar';

export function BookProgress({ progress, onCancel }) {
  const { t } = useTranslation('book');
  const isPrinting = progress.totalCount > 0 && progress.completedCount === progress.totalCount;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View className="gap-4 rounded-card bg-surface p-gutter pt-5">
      <ProgressBar label={t(isPrinting ? 'printing' : 'layingOut')} {...progress} />
      <Button variant="muted" label={t('cancel')} onPress={onCancel} />
    </View>
  );
}
