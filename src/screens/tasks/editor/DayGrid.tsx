import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { FormField } from '../../../components/FormField';
import { Radio } from '../../../components/Radio';
import { makeStyles } from '../../../theme';

export interface DayOption {
  value: number;
  label: string;
  accessibleName: string;
}

interface DayGridProps {
  label: string;
  options: DayOption[];
  value: number;
  onChange: (value: number) => void;
}

/** A radio group in seven columns, for weekdays or days of the month. */
export function DayGrid({
  label,
  options,
  value,
  onChange,
}: DayGridProps): ReactElement {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Radio
              key={option.value}
              aria-label={option.accessibleName}
              checked={selected}
              onPress={() => onChange(option.value)}
              style={styles.cell}
            >
              <View style={[styles.content, selected && styles.selected]}>
                <Text
                  variant="small"
                  weight={selected ? 'semibold' : 'medium'}
                  color={selected ? 'onAction' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {option.label}
                </Text>
              </View>
            </Radio>
          );
        })}
      </View>
    </FormField>
  );
}

const CELL_PADDING = 3;

const useStyles = makeStyles(({ colors, radius, size }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  cell: {
    // Rounded down, so that seven cells never exceed 100% and wrap.
    width: '14.28%',
    minHeight: size.touch,
    padding: CELL_PADDING,
    borderRadius: radius.button,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button - CELL_PADDING,
  },
  selected: { backgroundColor: colors.action },
}));
