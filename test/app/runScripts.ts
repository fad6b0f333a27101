import {
  orderIn,
  type AgentStep,
  type Run,
  type RunEvent,
} from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';

type Unnumbered<Event> = Event extends unknown
  ? Omit<Event, 'runId' | 'seq'>
  : never;
export type ScriptedEvent = Unnumbered<RunEvent>;

const step: AgentStep = {
  id: uuid(),
  agent: 'weather',
  tool: 'weather.lookup',
  status: 'pending',
  name: 'Weather lookup',
  activity: 'Checking the weather',
  details: [{ label: 'Place', value: 'Leeds, England' }],
  startedAt: '2027-01-07T10:00:00.000Z',
};

const prompt = {
  id: uuid(),
  stepId: step.id,
  tool: step.tool,
  agent: step.agent,
  name: step.name,
  purpose: 'Looks up the forecast for a place.',
  outgoing: ['Leeds'],
  expiresAt: '2027-01-07T10:10:00.000Z',
};

const tile = { id: uuid(), type: 'metric', order: orderIn('numbers', 0) };

/** The events of a weather question, for tests to play in any order. */
export const events = {
  started: { type: 'started' },
  stepStarted: { type: 'step_started', step },
  placeholders: { type: 'placeholders', placeholders: [tile] },
  permission: {
    type: 'permission_needed',
    prompt: { kind: 'permission', ...prompt },
  },
  confirmation: {
    type: 'confirmation_needed',
    prompt: {
      ...prompt,
      id: uuid(),
      kind: 'confirmation',
      action: { kind: 'disclose', derivedFrom: ['journal'] },
    },
  },
  promptClosed: { type: 'prompt_closed', promptId: prompt.id },
  metric: {
    type: 'component',
    component: {
      ...tile,
      messageId: uuid(),
      payload: { label: 'Leeds now', value: 4, unit: '°C' },
    },
  },
  stepDone: {
    type: 'step_done',
    step: {
      ...step,
      status: 'done',
      summary: 'Leeds',
      endedAt: '2027-01-07T10:00:01.200Z',
    },
  },
  completed: { type: 'completed' },
  cancelled: { type: 'cancelled' },
  failed: { type: 'failed', error: 'The model server refused the connection.' },
} satisfies Record<string, ScriptedEvent>;

export const opening = [
  events.started,
  events.stepStarted,
  events.placeholders,
];
export const ending = [events.metric, events.stepDone, events.completed];
export const wholeRun = [...opening, ...ending];

export function queuedRun(conversationId: string, question: string): Run {
  return {
    id: uuid(),
    conversationId,
    messageId: uuid(),
    question,
    state: 'queued',
    seq: 0,
    steps: [],
    placeholders: [],
    components: [],
  };
}
