import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Radio } from './Radio';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface RadioOption<Value> {
  value: Value;
  label: string;
}

interface RadioSheetProps<Value> {
  title: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes on selection. */
export function RadioSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: RadioSheetProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Radio
            key={option.label}
            checked={option.value === value}
            style={styles.option}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          >
            <Text style={styles.label}>{option.label}</Text>
            {option.value === value && <Icon name="checkmark" color="link" />}
          </Radio>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
}));
