import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LAST_MONTH_INDEX } from '../lib/monthLayout';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_FRACTION = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.2;
const SNAP_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Returns the swipe gesture, `position` (a shared value with the fractional index of the month on
 * screen), and whether the user has swiped yet.
 */
export function useMonthSwipe(monthIndex, pageWidth, onChangeMonthIndex) {
  const [hasSwiped, setHasSwiped] = useState(false);
  const position = useSharedValue(monthIndex);
  const startPosition = useSharedValue(monthIndex);
  const targetIndex = useSharedValue(monthIndex);

  useEffect(() => {
    const direction = Math.sign(monthIndex - targetIndex.get());
    if (direction === 0) return;
    targetIndex.set(monthIndex);
    position.set(monthIndex - direction * PAGE_CHANGE_FRACTION);
    position.set(withTiming(monthIndex, SNAP_ANIMATION));
  }, [monthIndex, position, targetIndex]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('monthSwipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          startPosition.set(position.get());
          scheduleOnRN(setHasSwiped, true);
        })
        .onUpdate(({ translationX }) => {
          position.set(clamp(startPosition.get() - translationX / pageWidth, 0, LAST_MONTH_INDEX));
        })
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const fraction = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / pageWidth;
          const isPageChange = isReleased && Math.abs(fraction) >= PAGE_CHANGE_FRACTION;
          const step = isPageChange ? -Math.sign(fraction) : 0;
          const index = clamp(targetIndex.get() + step, 0, LAST_MONTH_INDEX);
          targetIndex.set(index);
          position.set(withTiming(index, SNAP_ANIMATION));
          scheduleOnRN(onChangeMonthIndex, index);
        }),
    [onChangeMonthIndex, pageWidth, position, startPosition, targetIndex],
  );

  return { swipeGesture, position, hasSwiped };
}
