import { memo, useCallback, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Typography } from './Typography';

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;
const PADDING = (ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const WheelRow = memo(function WheelRow({ label, index, isSelected, onPress }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress(index, true)}
      className="items-center justify-center"
      style={{ height: ROW_HEIGHT }}
    >
      <Typography
        color={isSelected ? 'text' : 'textMuted'}
        isStrong={isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Typography>
    </Pressable>
  );
});

/** A scrolling column of `options` (`{value, label}`) that selects the row at its centre. */
export function Wheel({ label, options, value, onChange }) {
  const scrollRef = useRef(null);
  const selectedIndex = options.findIndex((option) => option.value === value);

  const scrollToIndex = useCallback((index, animated) => {
    scrollRef.current.scrollTo({ y: index * ROW_HEIGHT, animated });
  }, []);

  function handleScroll({ nativeEvent }) {
    const option = options[Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT)];
    if (option && option.value !== value) onChange(option.value);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (!options[index]) return;
    onChange(options[index].value);
    scrollToIndex(index, false);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={options[selectedIndex]?.label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className="flex-1"
      style={{ height: ROW_HEIGHT * VISIBLE_ROW_COUNT }}
    >
      <View
        className="absolute inset-x-0 rounded-thumbnail bg-surfaceMuted"
        style={{ top: PADDING, height: ROW_HEIGHT }}
      />
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={ROW_HEIGHT}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingVertical: PADDING }}
        onContentSizeChange={() => scrollToIndex(selectedIndex, false)}
        onScroll={handleScroll}
        onMomentumScrollEnd={handleScroll}
      >
        {options.map((option, index) => (
          <WheelRow
            key={option.value}
            label={option.label}
            index={index}
            isSelected={index === selectedIndex}
            onPress={scrollToIndex}
          />
        ))}
      </ScrollView>
    </View>
  );
}
