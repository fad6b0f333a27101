import type { ReactElement } from 'react';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { FormField } from './FormField';

/** A labelled date or time field that opens the platform's picker. */
export function DateTimeField({
  error,
  ...inputProps
}: DateTimeInputProps & { error?: string }): ReactElement {
  return (
    <FormField label={inputProps.label} error={error}>
      <DateTimeInput {...inputProps} />
    </FormField>
  );
}
