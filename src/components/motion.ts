import { Animated, Easing, Platform } from 'react-native';

/** The easing that the shared components move with. */
export function glide(
  value: Animated.Value,
  toValue: number,
  duration = 220,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
}
