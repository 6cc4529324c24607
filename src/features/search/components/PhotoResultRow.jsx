import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { PHOTO_COLUMN_COUNT } from '../lib/resultRows';

export function PhotoResultRow({ row: { photos, photoIds } }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  return (
    <View className="-mx-1 mb-2 flex-row">
      {photos.map((photo) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t('photoLabel', {
            date: formatDate(photo.takenDate, 'fullDate'),
            keywords: photo.keywords.join(', '),
          })}
          onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, photoIds })}
          className="px-1 active:opacity-70"
          style={{ width: `${100 / PHOTO_COLUMN_COUNT}%` }}
        >
          <PhotoThumbnail photoId={photo.id} className="aspect-square w-full rounded-thumbnail" />
        </Pressable>
      ))}
    </View>
  );
}
