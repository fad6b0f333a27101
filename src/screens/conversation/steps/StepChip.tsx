import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Icon, Spinner, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import type { StepLook } from './stepLook';

interface StepChipProps {
  look: StepLook;
  /** The chips of an earlier answer appear without motion. */
  live: boolean;
  onPress?: () => void;
}

export function StepChip({
  look: { label, state, mark },
  live,
  onPress,
}: StepChipProps): ReactElement {
  const styles = useStyles();
  const [moves] = useState(live);
  const pill = (
    <View style={styles.pill}>
      <Pop key={state} moves={moves}>
        {mark ? <Icon {...mark} size={MARK} /> : <Spinner size={MARK} />}
      </Pop>
      <Text
        variant="small"
        weight="medium"
        color="secondary"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={label.endsWith(state) ? label : `${label}, ${state}`}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  ) : (
    <View style={styles.target}>{pill}</View>
  );
}

function Pop({
  moves,
  children,
}: {
  moves: boolean;
  children: ReactElement;
}): ReactElement {
  const scale = useSharedValue(moves ? 0 : 1);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
  }, [scale]);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

const MARK = 15;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
    // Hover then shades the pill, and doesn't tint the taller touch target.
    backgroundColor: 'transparent',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: space.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  label: { flexShrink: 1 },
}));
