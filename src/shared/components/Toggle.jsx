import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

export function Toggle({ label, isOn, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-minTouchTarget justify-center active:opacity-70"
    >
      <View
        className={`h-7 w-12 items-start rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-border'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
