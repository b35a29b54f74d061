import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** Decorative: text beside it states the value. `value` is clamped to [0, `maximum`]. */
export function ProgressBar({ value, maximum }: { value: number; maximum: number }): ReactNode {
  const fraction = Math.min(Math.max(value / maximum, 0), 1);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction) }] }));
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-border">
      <Animated.View style={[{ transformOrigin: 'left' }, fillStyle]}>
        <View className="h-1.5 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
