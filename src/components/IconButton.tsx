import type { ReactElement } from 'react';
import { makeStyles, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const inks = {
  plain: 'quiet',
  floating: 'secondary',
  primary: 'onAction',
  danger: 'onAction',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Headers use `floating`. */
  variant?: keyof typeof inks;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = inks[variant],
  iconSize = variant === 'plain' ? 20 : 22,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  plain: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: {
    width: size.headerButton,
    height: size.headerButton,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
}));
