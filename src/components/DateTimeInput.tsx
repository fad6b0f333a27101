import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { formatIsoDate } from '../format';
import { useTheme } from '../theme';
import { Button } from './Button';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

// The pickers use Dates in the device's zone. Noon and 1 January avoid DST gaps.
const MODES = {
  date: {
    icon: 'calendar-outline',
    iosDisplay: 'inline',
    format: { day: 'numeric', month: 'short', year: 'numeric' },
    parseValue: (value: string): Date => new Date(`${value}T12:00:00`),
    serializeValue: formatIsoDate,
  },
  time: {
    icon: 'time-outline',
    iosDisplay: 'spinner',
    format: { hour: '2-digit', minute: '2-digit' },
    parseValue: (value: string): Date =>
      new Date(`${new Date().getFullYear()}-01-01T${value}:00`),
    serializeValue: (date: Date): string =>
      [date.getHours(), date.getMinutes()]
        .map(part => String(part).padStart(2, '0'))
        .join(':'),
  },
} as const;

/** Opens the system dialog on Android, and the system picker in a sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { icon, iosDisplay, format, parseValue, serializeValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(serializeValue(date)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setSheetOpen(true);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        value={pickerProps.value.toLocaleString(undefined, format)}
        icon={icon}
        onPress={openPicker}
      />
      <Sheet
        visible={sheetOpen}
        title={label}
        onClose={() => setSheetOpen(false)}
      >
        <DateTimePicker
          {...pickerProps}
          display={iosDisplay}
          themeVariant={scheme}
          accentColor={colors.link}
          style={styles.picker}
        />
        <Button label="Done" onPress={() => setSheetOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
