import { useEffect, useState, type ReactElement } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { makeStyles } from '../theme';
import { glide } from './motion';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing bar that keeps a place for content on its way. */
export function Skeleton({
  width = '100%',
  height = 14,
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) {
      return;
    }
    const pulse = Animated.loop(
      Animated.sequence([
        glide(opacity, 0.45, PULSE_MS),
        glide(opacity, 1, PULSE_MS),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.bar, { width, height, opacity }, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: { borderRadius: radius.small, backgroundColor: colors.skeleton },
}));
