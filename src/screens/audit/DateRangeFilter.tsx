import type { AuditFilter } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '../../components';
import { DateTimeField } from '../../components/DateTimeField';
import { formatDay, formatIsoDate } from '../../format';
import { FilterChip } from './FilterChip';

type DateRange = Pick<AuditFilter, 'from' | 'to'>;

interface DateRangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFilter({
  value,
  onChange,
}: DateRangeProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { from, to } = value;
  return (
    <>
      <FilterChip
        name="Dates"
        selection={from && to && `${formatDay(from)} – ${formatDay(to)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Dates" onClose={() => setIsOpen(false)}>
        <DateRangeForm
          value={value}
          onChange={range => {
            onChange(range);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function getInitialDate(instant: string | undefined): string {
  return formatIsoDate(instant ? new Date(instant) : new Date());
}

function DateRangeForm({ value, onChange }: DateRangeProps): ReactElement {
  const [startDate, setStartDate] = useState(getInitialDate(value.from));
  const [endDate, setEndDate] = useState(getInitialDate(value.to));
  // Without an offset, these parse in the device's time zone. An incomplete date is NaN.
  const start = new Date(`${startDate}T00:00:00.000`);
  const end = new Date(`${endDate}T23:59:59.999`);
  const isValid = start < end;
  return (
    <>
      <DateTimeField
        mode="date"
        label="From"
        value={startDate}
        onChange={setStartDate}
      />
      <DateTimeField
        mode="date"
        label="To"
        value={endDate}
        onChange={setEndDate}
        error={isValid ? undefined : 'Choose two dates, the earlier one first.'}
      />
      <Button
        label="Apply"
        disabled={!isValid}
        onPress={() =>
          onChange({ from: start.toISOString(), to: end.toISOString() })
        }
      />
      <Button
        variant="secondary"
        label="All dates"
        onPress={() => onChange({ from: undefined, to: undefined })}
      />
    </>
  );
}
