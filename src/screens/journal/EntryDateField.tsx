import { entryDateSchema } from '@binnacle/protocol';
import { memo, useState, type ReactElement } from 'react';
import { DateTimeField } from '../../components/DateTimeField';

interface EntryDateFieldProps {
  value: string;
  /** Called only with a valid date. */
  onChange: (date: string) => void;
}

export const EntryDateField = memo(function EntryDateFieldView({
  value,
  onChange,
}: EntryDateFieldProps): ReactElement {
  const [invalidDate, setInvalidDate] = useState<string>();

  function changeDate(date: string): void {
    const isValid = entryDateSchema.safeParse(date).success;
    setInvalidDate(isValid ? undefined : date);
    if (isValid) {
      onChange(date);
    }
  }

  return (
    <DateTimeField
      mode="date"
      label="Date"
      value={invalidDate ?? value}
      error={invalidDate === undefined ? undefined : 'Enter a date.'}
      onChange={changeDate}
    />
  );
});
