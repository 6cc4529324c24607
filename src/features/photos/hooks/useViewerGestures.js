import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, getSwipeTargetIndex, zoomAroundPoint } from '../lib/viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const OVERSCROLL_RESISTANCE = 0.3;

/**
 * Pinch and double-tap zoom the photo at `index`. A drag pans a zoomed photo, and otherwise swipes
 * to its neighbour. Returns the `gesture` and the shared values of the `transform`, in which
 * `pagePosition` is the fractional index at the viewport's centre.
 */
export function useViewerGestures({ photoIds, index, photoSize, viewport, onIndexChange }) {
  const photoId = photoIds[index];
  const pageCount = photoIds.length;
  const pagePosition = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    pagePosition.set(withTiming(index));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, photoId, pagePosition, scale, offsetX, offsetY]);

  const getZoom = () => {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  };

  const setZoom = (requestedZoom, isAnimated) => {
    'worklet';
    const zoom = clampZoom(requestedZoom, photoSize, viewport);
    scale.set(isAnimated ? withTiming(zoom.scale) : zoom.scale);
    offsetX.set(isAnimated ? withTiming(zoom.x) : zoom.x);
    offsetY.set(isAnimated ? withTiming(zoom.y) : zoom.y);
  };

  const pinch = Gesture.Pinch()
    .onStart(() => {
      isSwiping.set(false);
      pagePosition.set(withTiming(index));
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const point = { x: focalX, y: focalY };
      setZoom(zoomAroundPoint(getZoom(), scale.get() * scaleChange, point, viewport), false);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      setZoom(zoomAroundPoint(getZoom(), targetScale, { x, y }, viewport), true);
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && scale.get() === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      if (isSwiping.get()) {
        const distance = -translationX / viewport.width;
        const isPastEnd = index + distance < 0 || index + distance > pageCount - 1;
        pagePosition.set(index + distance * (isPastEnd ? OVERSCROLL_RESISTANCE : 1));
      } else {
        const zoom = getZoom();
        setZoom({ scale: zoom.scale, x: zoom.x + changeX, y: zoom.y + changeY }, false);
      }
    })
    .onEnd((event, isCompleted) => {
      if (!isSwiping.get()) return;
      const pages = { index, pageCount, pageWidth: viewport.width };
      const targetIndex = isCompleted ? getSwipeTargetIndex(event, pages) : index;
      pagePosition.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    transform: { pagePosition, scale, offsetX, offsetY },
  };
}
