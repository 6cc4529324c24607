import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { LoadErrorNotice } from '../../../shared/components/LoadErrorNotice';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { dismissKeyboard } from '../../../shared/lib/keyboard';
import { MAX_ENTRY_PHOTO_COUNT } from '../../../shared/lib/limits';
import { useEntryPhotos } from '../queries/photoQueries';

// Three tiles fit, and the edge of a fourth shows that the strip scrolls.
const TILE_WIDTH_FRACTION = 0.272;
const MAX_TILE_SIZE = 118;

const PhotoTile = memo(function PhotoTile({ photoId, label, size }) {
  const navigation = useNavigation();

  function openPhoto() {
    dismissKeyboard();
    navigation.navigate('PhotoDetail', { photoId });
  }

  return (
    <Pressable role="button" aria-label={label} onPress={openPhoto} className="active:opacity-70">
      <PhotoThumbnail
        photoId={photoId}
        className="rounded-thumbnail"
        style={{ width: size, height: size }}
      />
    </Pressable>
  );
});

function AddTile({ photoCount, size, onPress }) {
  const { t } = useTranslation('photos');
  return (
    <Pressable
      role="button"
      aria-label={t('strip.add')}
      onPress={onPress}
      className="items-center justify-center gap-1 rounded-thumbnail border border-dashed border-border px-1 active:bg-surfaceMuted"
      style={{ minWidth: size, height: size }}
    >
      <Icon icon={Plus} color="textMuted" />
      <Typography variant="caption" color="textMuted">
        {photoCount > 0 ? `${photoCount} / ${MAX_ENTRY_PHOTO_COUNT}` : t('counts.photos')}
      </Typography>
    </Pressable>
  );
}

/** The photos of the entry of `date`, and a tile that offers the menu items `addButtons`. */
export function PhotoStrip({ date, addButtons }) {
  const { t } = useTranslation('photos');
  const { width: windowWidth } = useWindowDimensions();
  const { data: photos = [], isPending, isError, refetch } = useEntryPhotos(date);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const scrollViewRef = useRef(null);
  const lastPhotoIdRef = useRef(null);
  const tileSize = Math.min(MAX_TILE_SIZE, Math.round(windowWidth * TILE_WIDTH_FRACTION));

  function revealAppendedPhoto() {
    const wasAppended = photos.slice(0, -1).some(({ id }) => id === lastPhotoIdRef.current);
    if (wasAppended) scrollViewRef.current.scrollToEnd({ animated: false });
    lastPhotoIdRef.current = photos.at(-1)?.id;
  }

  if (isError) return <LoadErrorNotice message={t('loadFailed')} onRetry={refetch} />;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealAppendedPhoto}
        style={{ height: tileSize }}
        contentContainerClassName="gap-2 px-screenMargin"
      >
        {photos.map(({ id }, index) => (
          <PhotoTile
            key={id}
            photoId={id}
            label={t('strip.photo', { position: index + 1, total: photos.length })}
            size={tileSize}
          />
        ))}
        {!isPending && photos.length < MAX_ENTRY_PHOTO_COUNT && (
          <AddTile photoCount={photos.length} size={tileSize} onPress={() => setIsMenuOpen(true)} />
        )}
      </ScrollView>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('strip.add')}
        items={addButtons}
      />
    </>
  );
}
