import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme';
import { lightColors } from '../theme/colors';
import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A `Row` that ends in the platform's switch. */
export function SwitchRow({
  label,
  subtitle,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      title={label}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          style={disabled && styles.disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.quiet, true: colors.link }}
          ios_backgroundColor={colors.quiet}
          thumbColor={lightColors.card}
          // react-native-web applies `thumbColor` only while `value` is false.
          {...Platform.select({ web: { activeThumbColor: lightColors.card } })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Only iOS dims a disabled switch that has custom colours.
  disabled: { opacity: Platform.OS === 'ios' ? undefined : 0.45 },
});
