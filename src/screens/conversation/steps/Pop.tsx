import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

/** Springs its child into view, unless the system asks for reduced motion. */
export function Pop({ children }: { children: ReactElement }): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
  }, [scale]);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
