import { useState, type ReactElement } from 'react';
import { RadioSheet, type RadioOption } from '../../components/RadioSheet';
import { FilterChip } from './FilterChip';

interface OptionFilterProps<Value> {
  name: string;
  options: RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value>({
  name,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        name={name}
        selection={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RadioSheet
          title={name}
          options={[{ value: undefined, label: 'All' }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
