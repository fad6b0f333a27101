import { MAX_DAY_OF_MONTH, type Recurrence } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Segmented, type Segment } from '../../../components';
import { DateTimeField } from '../../../components/DateTimeField';
import { FormField } from '../../../components/FormField';
import { makeStyles } from '../../../theme';
import {
  formatTimezone,
  getDeviceTimezone,
  WEEKDAY_NAMES,
} from '../scheduleText';
import { DayGrid, type DayOption } from './DayGrid';
import type { TaskFormErrors, TaskFormValues } from './formValues';

const RECURRENCE_OPTIONS: Segment<Recurrence>[] = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

const WEEKDAY_OPTIONS: DayOption[] = [1, 2, 3, 4, 5, 6, 0].map(value => {
  const name = WEEKDAY_NAMES[value] as string;
  return { value, label: name.slice(0, 3), accessibleName: name };
});

const DAY_OF_MONTH_OPTIONS: DayOption[] = Array.from(
  { length: MAX_DAY_OF_MONTH },
  (_, index) => {
    const value = index + 1;
    return { value, label: String(value), accessibleName: `Day ${value}` };
  },
);

interface ScheduleFieldsProps {
  values: TaskFormValues;
  errors: TaskFormErrors;
  onChange: (change: Partial<TaskFormValues>) => void;
}

export function ScheduleFields({
  values,
  errors,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const styles = useStyles();
  const deviceTimezone = getDeviceTimezone();
  return (
    <>
      <FormField label="Repeat">
        <Segmented
          label="Repeat"
          options={RECURRENCE_OPTIONS}
          value={values.recurrence}
          onChange={recurrence => onChange({ recurrence })}
        />
      </FormField>
      {values.recurrence === 'weekly' && (
        <DayGrid
          label="Day of the week"
          options={WEEKDAY_OPTIONS}
          value={values.weekday}
          onChange={weekday => onChange({ weekday })}
        />
      )}
      {values.recurrence === 'monthly' && (
        <DayGrid
          label="Day of the month"
          options={DAY_OF_MONTH_OPTIONS}
          value={values.dayOfMonth}
          onChange={dayOfMonth => onChange({ dayOfMonth })}
        />
      )}
      <View style={styles.row}>
        {values.recurrence === 'once' && (
          <View style={styles.column}>
            <DateTimeField
              mode="date"
              label="Date"
              value={values.date}
              error={errors.date}
              onChange={date => onChange({ date })}
            />
          </View>
        )}
        <View style={styles.column}>
          <DateTimeField
            mode="time"
            label="Time"
            value={values.timeOfDay}
            error={errors.timeOfDay ?? errors.timezone}
            onChange={timeOfDay => onChange({ timeOfDay })}
          />
        </View>
      </View>
      {values.timezone !== deviceTimezone && (
        <Banner
          icon="globe-outline"
          message={`This task keeps ${formatTimezone(values.timezone)}.`}
          action={{
            label: 'Use my time zone',
            onPress: () => onChange({ timezone: deviceTimezone }),
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ fontScale, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexBasis: 160 * fontScale },
}));
