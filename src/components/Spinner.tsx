import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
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
  if (useReducedMotion() && !label) {
    return <Icon name="hourglass-outline" size={size} color={color} />;
  }
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={colors[color]}
    />
  );
}
