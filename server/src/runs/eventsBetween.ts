import type { Run, RunEvent } from '@binnacle/protocol';

type Unnumbered<Event> = Event extends unknown
  ? Omit<Event, 'runId' | 'seq'>
  : never;
type Events = Generator<Unnumbered<RunEvent>>;

/** Compares JSON, because a saved value has lost its undefined properties. */
function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function* generateDashboardEvents(before: Run, after: Run): Events {
  for (const component of after.components) {
    const earlier = before.components.find(({ id }) => id === component.id);
    if (!isSame(earlier, component)) {
      yield { type: 'component', component };
    }
  }
  for (const { id } of before.components) {
    if (!after.components.some(component => component.id === id)) {
      yield { type: 'component_removed', componentId: id };
    }
  }
  if (!isSame(before.placeholders, after.placeholders)) {
    yield { type: 'placeholders', placeholders: after.placeholders };
  }
}

function* generateStateEvents(
  before: Run,
  { state, prompt, error }: Run,
): Events {
  if (before.prompt?.id !== prompt?.id) {
    if (before.prompt) {
      yield { type: 'prompt_closed', promptId: before.prompt.id };
    }
    if (prompt?.kind === 'permission') {
      yield { type: 'permission_needed', prompt };
    } else if (prompt) {
      yield { type: 'confirmation_needed', prompt };
    }
  }
  if (before.state !== state) {
    if (state === 'completed' || state === 'cancelled') {
      yield { type: state };
    } else if (state === 'failed') {
      yield { type: state, error: error ?? '' };
    }
  }
}

function* generateEvents(before: Run, after: Run): Events {
  if (before.state === 'queued' && after.state === 'running') {
    yield { type: 'started' };
  }
  // Steps are only ever appended.
  for (const step of after.steps.slice(before.steps.length)) {
    yield { type: 'step_started', step };
  }
  yield* generateDashboardEvents(before, after);
  for (const [index, step] of after.steps.entries()) {
    const earlier = before.steps[index];
    if (step.status !== (earlier?.status ?? 'pending')) {
      yield { type: 'step_done', step };
    } else if (earlier && !isSame(earlier, step)) {
      yield { type: 'step_progress', step };
    }
  }
  yield* generateStateEvents(before, after);
}

/**
 * The events that take a client from one snapshot to the next. Deriving them
 * means that no change can go unannounced, or be announced without being saved.
 */
export function eventsBetween(before: Run, after: Run): RunEvent[] {
  return Array.from(generateEvents(before, after), (event, index) => ({
    ...event,
    runId: before.id,
    seq: before.seq + index + 1,
  }));
}
