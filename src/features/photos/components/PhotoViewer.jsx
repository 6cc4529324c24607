import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';
import { useServices } from '../../../shared/hooks/useServices';
import { getPhotoPath } from '../../../shared/lib/photoPaths';
import { useViewerGestures } from '../hooks/useViewerGestures';

const PAGE_GAP = 16;
const ACCESSIBILITY_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

function FullPhoto({ photoId }) {
  const { t } = useTranslation('photos');
  const { fileStorage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-3 px-8">
        <Icon icon={ImageOff} color="textMuted" size={36} />
        <Typography variant="label" color="textMuted" className="text-center">
          {t('detail.unreadable')}
        </Typography>
      </View>
    );
  }
  return (
    <Image
      source={{ uri: fileStorage.getUri(getPhotoPath(photoId)) }}
      cachePolicy="none"
      contentFit="contain"
      // A bitmap downscaled to the view's size would blur when zoomed.
      allowDownscaling={false}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PhotoPage({ photoId, pageIndex, pageWidth, isCurrent, transform }) {
  const { pagePosition, scale, offsetX, offsetY } = transform;
  const pageStyle = useAnimatedStyle(() => {
    const pageX = (pageIndex - pagePosition.get()) * (pageWidth + PAGE_GAP);
    return {
      transform: [
        { translateX: pageX + (isCurrent ? offsetX.get() : 0) },
        { translateY: isCurrent ? offsetY.get() : 0 },
        { scale: isCurrent ? scale.get() : 1 },
      ],
    };
  });
  return (
    <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, pageStyle]}>
      <FullPhoto photoId={photoId} />
    </Animated.View>
  );
}

function PhotoPager(props) {
  const { photoIds, index, viewport } = props;
  const { gesture, transform } = useViewerGestures(props);
  const pageIndexes = [index - 1, index, index + 1].filter((pageIndex) => photoIds[pageIndex]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {pageIndexes.map((pageIndex) => (
          <PhotoPage
            key={photoIds[pageIndex]}
            photoId={photoIds[pageIndex]}
            pageIndex={pageIndex}
            pageWidth={viewport.width}
            isCurrent={pageIndex === index}
            transform={transform}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Shows `photoIds[index]`, whose size in pixels is `photoSize`. Only three photos are mounted. */
export function PhotoViewer({ label, ...pagerProps }) {
  const { photoIds, index, onIndexChange } = pagerProps;
  const { t } = useTranslation('photos');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const positionValues = { position: index + 1, total: photoIds.length };

  function handleAccessibilityAction({ nativeEvent }) {
    const targetIndex = index + ACCESSIBILITY_STEPS[nativeEvent.actionName];
    if (photoIds[targetIndex]) onIndexChange(targetIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={t('strip.photo', positionValues)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      className="flex-1 overflow-hidden"
    >
      {viewport.width > 0 && <PhotoPager viewport={viewport} {...pagerProps} />}
      {photoIds.length > 1 && (
        <View pointerEvents="none" className="absolute right-gutter top-2">
          <Chip label={t('detail.position', positionValues)} color="textMuted" />
        </View>
      )}
    </View>
  );
}
