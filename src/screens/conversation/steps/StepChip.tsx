import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Spinner, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import type { StepDisplay } from './stepDisplay';

const Pop = lazy(async () => ({ default: (await import('./Pop')).Pop }));

interface StepChipProps {
  display: StepDisplay;
  /** The chips of an earlier answer appear without motion. */
  live: boolean;
  /** Shows `display.shortLabel`. */
  compact?: boolean;
  onPress?: () => void;
}

export function StepChip({
  display: { label, shortLabel = label, state, icon },
  live,
  compact,
  onPress,
}: StepChipProps): ReactElement {
  const styles = useStyles();
  const [isAnimated] = useState(live);
  const indicator = icon ? (
    <Icon {...icon} size={ICON_SIZE} />
  ) : (
    <Spinner size={ICON_SIZE} />
  );
  const pill = (
    <View style={styles.pill}>
      {isAnimated ? (
        <Suspense fallback={indicator}>
          <Pop key={state}>{indicator}</Pop>
        </Suspense>
      ) : (
        indicator
      )}
      <Text
        variant="small"
        weight="medium"
        color="secondary"
        numberOfLines={1}
        style={styles.label}
      >
        {compact ? shortLabel : label}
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

const ICON_SIZE = 15;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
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
