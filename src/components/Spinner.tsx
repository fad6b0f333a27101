import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';

interface SpinnerProps {
  /** Without one, the spinner is decoration. */
  label?: string;
  size?: number;
  color?: ColorName;
}

export function Spinner({
  label,
  size = 18,
  color = 'quiet',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={label} aria-hidden={!label}>
      {still ? (
        <Icon name="hourglass-outline" size={size} color={color} />
      ) : (
        <ActivityIndicator aria-hidden size={size} color={colors[color]} />
      )}
    </View>
  );
}
