import type { TaskChange } from '@binnacle/protocol';
import { toTaskInput, type TaskFormValues } from './formValues';

type Field = keyof TaskFormValues;

/** Sent together, because the server ignores a day that the stored recurrence doesn't use. */
const RECURRENCE_FIELDS: Field[] = [
  'recurrence',
  'weekday',
  'dayOfMonth',
  'date',
];

/** Returns only the edited fields, so that saving keeps what another device changed meanwhile. */
export function buildTaskChange(
  initialValues: TaskFormValues,
  values: TaskFormValues,
): TaskChange {
  const fields = (Object.keys(values) as Field[]).filter(
    field => values[field] !== initialValues[field],
  );
  if (RECURRENCE_FIELDS.some(field => fields.includes(field))) {
    fields.push(...RECURRENCE_FIELDS);
  }
  // A task stored without a date would move to the next day on which the new time occurs.
  if (values.recurrence === 'once' && fields.includes('timeOfDay')) {
    fields.push('date');
  }
  const input = toTaskInput(values);
  return {
    ...Object.fromEntries(fields.map(field => [field, input[field]])),
    locale: input.locale,
    basePrompt: fields.includes('prompt') ? initialValues.prompt : undefined,
  };
}
