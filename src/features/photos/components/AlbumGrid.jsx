import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { ALBUM_COLUMN_COUNT } from '../lib/albumRows';

function MonthHeader({ month, photoCount }) {
  const { t } = useTranslation('photos');
  const { formatDate } = useDateFormat();
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-screenMargin pb-2 pt-3">
      <Typography role="heading" variant="heading" className="shrink">
        {formatDate(month, 'yearMonth')}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {t('media.photoCount', { count: photoCount })}
      </Typography>
    </View>
  );
}

function PhotoRow({ photos }) {
  const { t } = useTranslation('photos');
  const { formatDate } = useDateFormat();
  const navigation = useNavigation();

  // Keys are column indexes, so a recycled row keeps its image views.
  function renderCell(_, columnIndex) {
    const photo = photos[columnIndex];
    if (!photo) return <View key={columnIndex} className="flex-1" />;
    return (
      <Pressable
        key={columnIndex}
        role="button"
        aria-label={t('detail.photo', { date: formatDate(photo.takenDate, 'fullDate') })}
        onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, scope: 'media' })}
        className="flex-1 active:opacity-70"
      >
        <PhotoThumbnail photoId={photo.id} className="aspect-square" />
      </Pressable>
    );
  }

  return (
    <View className="flex-row gap-0.5 pb-0.5">
      {Array.from({ length: ALBUM_COLUMN_COUNT }, renderCell)}
    </View>
  );
}

function renderRow({ item: row }) {
  if (row.type === 'photos') return <PhotoRow photos={row.photos} />;
  return <MonthHeader month={row.month} photoCount={row.photoCount} />;
}

export function AlbumGrid({ rows, footer, onEndReached }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
