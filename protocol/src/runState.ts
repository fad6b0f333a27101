import * as z from 'zod';

export const runStateSchema = z.enum([
  'queued',
  'running',
  'awaiting_permission',
  'awaiting_confirmation',
  'completed',
  'failed',
  'cancelled',
]);
export type RunState = z.infer<typeof runStateSchema>;

export type RunTrigger =
  | 'start'
  | 'ask_permission'
  | 'ask_confirmation'
  | 'answer'
  | 'complete'
  | 'fail'
  | 'stop';

const TRANSITIONS: Record<RunState, Partial<Record<RunTrigger, RunState>>> = {
  queued: { start: 'running', stop: 'cancelled' },
  running: {
    ask_permission: 'awaiting_permission',
    ask_confirmation: 'awaiting_confirmation',
    complete: 'completed',
    fail: 'failed',
    stop: 'cancelled',
  },
  awaiting_permission: { answer: 'running', fail: 'failed', stop: 'cancelled' },
  awaiting_confirmation: {
    answer: 'running',
    fail: 'failed',
    stop: 'cancelled',
  },
  completed: {},
  failed: {},
  cancelled: {},
};

/** The run state machine. Undefined means that the move isn't allowed. */
export function nextRunState(
  state: RunState,
  trigger: RunTrigger,
): RunState | undefined {
  return TRANSITIONS[state][trigger];
}

export function isFinal(state: RunState): boolean {
  return nextRunState(state, 'stop') === undefined;
}
