import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DatePreview } from './DatePreview';
import { MonthGrid } from './MonthGrid';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useMonthSwipe } from '../hooks/useMonthSwipe';
import { usePreviewGesture } from '../hooks/usePreviewGesture';
import {
  getGridMargin,
  getMonthAtIndex,
  getMonthIndex,
  LAST_MONTH_INDEX,
} from '../lib/monthLayout';

const PAGE_OFFSETS = [-1, 0, 1];
const ESTIMATED_HEIGHT_FRACTION = 0.6;

function MonthPage({ index, position, width, isVisible, children }) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, offsetStyle]}>
      <View className="items-center">{children}</View>
    </Animated.View>
  );
}

/** Fills its parent with the grid of `month`, and handles swipes and the long-press preview. */
export function MonthPager({ month, onChangeMonth, onSelectDate }) {
  const window = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize({
    width: window.width,
    height: window.height * ESTIMATED_HEIGHT_FRACTION,
  });
  const monthIndex = getMonthIndex(month);
  const changeMonthIndex = useCallback(
    (index) => onChangeMonth(getMonthAtIndex(index)),
    [onChangeMonth],
  );
  const { swipeGesture, position, hasSwiped } = useMonthSwipe(
    monthIndex,
    size.width,
    changeMonthIndex,
  );
  const { previewGesture, previewStore } = usePreviewGesture(month, size, onSelectDate);

  // The adjacent months stay off the launch path.
  const pageIndexes = (hasSwiped ? PAGE_OFFSETS : [0])
    .map((offset) => monthIndex + offset)
    .filter((index) => index === monthIndex || (index >= 0 && index <= LAST_MONTH_INDEX));

  return (
    <View testID="monthPager" className="flex-1" onLayout={handleLayout}>
      <GestureDetector gesture={Gesture.Race(swipeGesture, previewGesture)}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          {pageIndexes.map((index) => (
            <MonthPage
              // The page that leaves on one side is reused for the month that enters on the other.
              key={index % PAGE_OFFSETS.length}
              index={index}
              position={position}
              width={size.width}
              isVisible={index === monthIndex}
            >
              <MonthGrid
                month={getMonthAtIndex(index)}
                width={size.width - 2 * getGridMargin(size.width)}
                height={size.height}
                onSelectDate={onSelectDate}
              />
            </MonthPage>
          ))}
        </View>
      </GestureDetector>
      <DatePreview store={previewStore} pageSize={size} />
    </View>
  );
}
