import { expect, test } from 'vitest';
import { nextRunState, runStateSchema } from './runState';

const TRIGGERS = [
  'start',
  'ask_permission',
  'ask_confirmation',
  'answer',
  'complete',
  'fail',
  'stop',
] as const;

test('these are the only moves that a run can make', () => {
  const moves = runStateSchema.options.map(state => [
    state,
    TRIGGERS.flatMap(trigger => nextRunState(state, trigger) ?? []),
  ]);
  expect(Object.fromEntries(moves)).toEqual({
    queued: ['running', 'cancelled'],
    running: [
      'awaiting_permission',
      'awaiting_confirmation',
      'completed',
      'failed',
      'cancelled',
    ],
    awaiting_permission: ['running', 'failed', 'cancelled'],
    awaiting_confirmation: ['running', 'failed', 'cancelled'],
    completed: [],
    failed: [],
    cancelled: [],
  });
});
