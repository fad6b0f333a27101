import { expect, test } from 'vitest';
import { eventsBetween } from './eventsBetween';

const createRun = payload => ({
  id: 'run',
  state: 'running',
  seq: 4,
  steps: [],
  placeholders: [],
  components: [{ id: 'answer', type: 'card', payload }],
});

test('a changed component is sent with the next sequence number', () => {
  const after = createRun({ body: 'Two claims.' });
  expect(eventsBetween(createRun({ body: 'One claim.' }), after)).toEqual([
    { type: 'component', component: after.components[0], runId: 'run', seq: 5 },
  ]);
});

test('a component that differs only by an undefined property is not sent again', () => {
  const before = createRun({ body: 'One claim.' });
  const after = createRun({ body: 'One claim.', caption: undefined });
  expect(eventsBetween(before, after)).toEqual([]);
});
