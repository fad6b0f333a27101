import type { ReactElement } from 'react';
import { makeStyles, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

const looks: Record<Variant, { ink: ColorName; ground?: ColorName }> = {
  primary: { ink: 'onAction', ground: 'action' },
  secondary: { ink: 'text', ground: 'inset' },
  danger: { ink: 'danger', ground: 'inset' },
  link: { ink: 'link' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ink, ground } = looks[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy && <Spinner color={ink} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  button: {
    minHeight: 48,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
}));
