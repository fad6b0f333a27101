import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface FormFieldProps {
  /** Visible only: the child control provides its own accessible name. */
  label: string;
  /** Shown while there is no `error`. */
  hint?: string;
  error?: string;
  /** The id of the hint or error text, for the control's `aria-describedby`. */
  descriptionId?: string;
  children: ReactNode;
}

/** Lays out a label, a control and its hint or error. */
export function FormField({
  label,
  hint,
  error,
  descriptionId,
  children,
}: FormFieldProps): ReactElement {
  const isInvalid = error !== undefined;
  const description = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="semibold" color="secondary">
        {label}
      </Text>
      {children}
      {description !== undefined && (
        <Text
          id={descriptionId}
          role={isInvalid ? 'alert' : undefined}
          variant="small"
          color={isInvalid ? 'danger' : 'quiet'}
        >
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
