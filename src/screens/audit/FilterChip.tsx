import type { ReactElement } from 'react';
import { Icon, Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';

interface FilterChipProps {
  name: string;
  /** The label of the selected value. Undefined while the filter is inactive. */
  selection?: string;
  onPress: () => void;
}

export function FilterChip({
  name,
  selection,
  onPress,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const isActive = selection !== undefined;
  const color = isActive ? 'onAction' : 'secondary';
  return (
    <Touchable
      aria-label={`${name}: ${selection ?? 'All'}`}
      onPress={onPress}
      style={[styles.chip, isActive && styles.activeChip]}
    >
      <Text variant="small" weight="medium" color={color} style={styles.label}>
        {selection ?? name}
      </Text>
      <Icon name="chevron-down" size={12} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  activeChip: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
