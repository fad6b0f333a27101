import * as z from 'zod';
import { idSchema } from './common';
import { componentSchema, placeholderSchema } from './components';
import { confirmationPromptSchema, permissionPromptSchema } from './prompts';
import { stepSchema, type Run } from './runs';

const event = z.object({ runId: idSchema, seq: z.int() });

/** A run's events are numbered from 1, so a gap shows that one was missed. */
export const runEventSchema = z.discriminatedUnion('type', [
  event.extend({ type: z.literal('started') }),
  event.extend({
    type: z.literal(['step_started', 'step_progress', 'step_done']),
    step: stepSchema,
  }),
  event.extend({
    type: z.literal('permission_needed'),
    prompt: permissionPromptSchema,
  }),
  event.extend({
    type: z.literal('confirmation_needed'),
    prompt: confirmationPromptSchema,
  }),
  event.extend({ type: z.literal('prompt_closed'), promptId: idSchema }),
  event.extend({
    type: z.literal('placeholders'),
    placeholders: z.array(placeholderSchema),
  }),
  event.extend({ type: z.literal('component'), component: componentSchema }),
  event.extend({ type: z.literal('component_removed'), componentId: idSchema }),
  event.extend({ type: z.literal(['completed', 'cancelled']) }),
  event.extend({ type: z.literal('failed'), error: z.string() }),
]);
export type RunEvent = z.infer<typeof runEventSchema>;

function upsert<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

const ENDED: Partial<Run> = { prompt: undefined, placeholders: [] };

function changeFrom(run: Run, next: RunEvent): Partial<Run> {
  switch (next.type) {
    case 'started':
    case 'prompt_closed':
      return { state: 'running', prompt: undefined };
    case 'step_started':
    case 'step_progress':
    case 'step_done':
      return { steps: upsert(run.steps, next.step) };
    case 'permission_needed':
      return { state: 'awaiting_permission', prompt: next.prompt };
    case 'confirmation_needed':
      return { state: 'awaiting_confirmation', prompt: next.prompt };
    case 'placeholders':
      return { placeholders: next.placeholders };
    case 'component':
      return {
        components: upsert(run.components, next.component).sort(
          (a, b) => a.order - b.order,
        ),
      };
    case 'component_removed':
      return {
        components: run.components.filter(({ id }) => id !== next.componentId),
      };
    case 'completed':
    case 'cancelled':
      return { ...ENDED, state: next.type };
    case 'failed':
      return { ...ENDED, state: 'failed', error: next.error };
  }
}

/** The run after its next event: what `GET /runs/{id}` would then return. */
export function applyRunEvent(run: Run, next: RunEvent): Run {
  return { ...run, ...changeFrom(run, next), seq: next.seq };
}
