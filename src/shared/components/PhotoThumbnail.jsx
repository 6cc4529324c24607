import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { getThumbnailPath } from '../lib/photoPaths';

/** A photo's thumbnail, cropped to the box that `className` and `style` give it. */
export function PhotoThumbnail({ photoId, className = '', style }) {
  const { fileStorage } = useServices();
  return (
    <View aria-hidden className={`overflow-hidden bg-surfaceMuted ${className}`} style={style}>
      <Image
        source={{ uri: fileStorage.getUri(getThumbnailPath(photoId)) }}
        recyclingKey={photoId}
        // A disk cache would keep a copy of a photo after its purge.
        cachePolicy="memory"
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
