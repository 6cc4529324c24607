import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../shared/components/ProgressBar';

/** Shows `progress` from usePhotoImport, as a child of EditorToolbar. */
export function PhotoImportProgress({ progress }) {
  const { t } = useTranslation('photos');
  if (!progress) return null;
  return (
    <View className="px-screenMargin pt-3">
      <ProgressBar label={t('import.progress')} {...progress} />
    </View>
  );
}
