import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme';

// Phones know only "selected", which a browser's buttons may not be.
const CURRENT =
  Platform.OS === 'web'
    ? { 'aria-current': 'page' }
    : { 'aria-selected': true };

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  /** It leads to the screen that is open. */
  current?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything pressable: a button that shows hover, press and disablement. */
export function Touchable({
  style,
  current,
  onHoverIn,
  onHoverOut,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const highlight = (): ViewStyle =>
    StyleSheet.flatten(style)?.backgroundColor ? styles.shaded : styles.tinted;
  return (
    <Pressable
      role="button"
      {...(current && CURRENT)}
      {...rest}
      onHoverIn={event => {
        setHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={event => {
        setHovered(false);
        onHoverOut?.(event);
      }}
      style={({ pressed }) => [
        style,
        (hovered || pressed) && !rest.disabled && highlight(),
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  tinted: { backgroundColor: colors.hover },
  shaded: { filter: `brightness(${scheme === 'dark' ? 1.12 : 0.97})` },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
