import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface FormFieldProps {
  /** Visible only: the child control provides its own accessible name. */
  label: string;
  error?: string;
  children: ReactNode;
}

/** Lays out a label, a control and its error as TextField does. */
export function FormField({
  label,
  error,
  children,
}: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="semibold" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
