import { createFormValues } from './formValues';
import { buildTaskChange } from './taskChange';

function buildChange(task, edits) {
  const initialValues = createFormValues(task, new Date());
  const change = buildTaskChange(initialValues, { ...initialValues, ...edits });
  return { ...change, locale: undefined };
}

test('omits the fields that were not edited', () => {
  expect(buildChange({ prompt: 'Oslo' }, { timeOfDay: '09:30' })).toEqual({
    timeOfDay: '09:30',
  });
});

test('sends an edited prompt with the one it was edited from', () => {
  expect(buildChange({ prompt: 'Oslo' }, { prompt: 'Bergen' })).toEqual({
    prompt: 'Bergen',
    basePrompt: 'Oslo',
  });
});

test('sends an edited weekday with its recurrence', () => {
  expect(buildChange({ recurrence: 'weekly' }, { weekday: 5 })).toMatchObject({
    recurrence: 'weekly',
    weekday: 5,
  });
});

test('sends a new recurrence with its default day', () => {
  expect(buildChange({}, { recurrence: 'monthly' })).toMatchObject({
    recurrence: 'monthly',
    dayOfMonth: 1,
  });
});

test('sends the edited time of a once task with its date', () => {
  const task = { recurrence: 'once', date: '2027-03-02' };
  expect(buildChange(task, { timeOfDay: '09:30' })).toEqual({
    timeOfDay: '09:30',
    date: '2027-03-02',
  });
});
