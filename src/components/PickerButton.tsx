import type { ReactElement } from 'react';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** A button styled as a text input, which displays `value` and opens a picker. */
export function PickerButton({
  label,
  value,
  icon,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon name={icon} size={18} color="quiet" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  value: { flex: 1 },
}));
