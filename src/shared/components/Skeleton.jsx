import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulsing placeholder rows. `rowClassName` sets the height and the corners of each. */
export function Skeleton({ rowCount = 4, rowClassName = 'h-20 rounded-card' }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className="gap-3 px-screenMargin py-2">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className={`bg-border ${rowClassName}`} />
        ))}
      </View>
    </Animated.View>
  );
}
