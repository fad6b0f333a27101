import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';

const SELECTED_DATE = new Date(2027, 2, 5, 7, 4);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
};

afterEach(() => jest.restoreAllMocks());

describe.each([
  { mode: 'date', value: '2027-01-01', expected: '2027-03-05' },
  { mode: 'time', value: '18:30', expected: '07:04' },
] as const)('in $mode mode', ({ mode, value, expected }) => {
  function openPicker() {
    const onChange = jest.fn();
    render(
      <DateTimeField
        mode={mode}
        label="Start"
        value={value}
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: /^Start/ }));
    return onChange;
  }

  test(`the iOS picker’s selection is serialised as ${expected}`, () => {
    const onChange = openPicker();
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(picker, 'valueChange', CHANGE_EVENT, SELECTED_DATE);
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test(`the Android dialog’s selection is serialised as ${expected}`, () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) =>
        onValueChange!(CHANGE_EVENT, SELECTED_DATE),
      );
    expect(openPicker()).toHaveBeenCalledWith(expected);
  });
});
