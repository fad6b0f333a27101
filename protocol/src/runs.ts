import * as z from 'zod';
import { detailSchema, idSchema, instantSchema } from './common';
import { componentSchema, placeholderSchema } from './components';
import { agentSchema } from './permissions';
import { promptSchema } from './prompts';
import { runStateSchema } from './runState';

export const stepSchema = z.object({
  id: idSchema,
  agent: agentSchema,
  tool: z.string(),
  status: z.enum(['pending', 'done', 'denied', 'error']),
  /** The tool's name, such as "Web research". */
  name: z.string(),
  /** What it is doing while pending, such as "Researching". */
  activity: z.string(),
  /** A few words on progress or outcome, such as "6 sources read". */
  summary: z.string().optional(),
  details: z.array(detailSchema),
  /** Why it was denied or failed. */
  error: z.string().optional(),
  startedAt: instantSchema,
  endedAt: instantSchema.optional(),
});
export type AgentStep = z.infer<typeof stepSchema>;

export const runSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The assistant's message, which holds the dashboard. */
  messageId: idSchema,
  question: z.string(),
  /** The task's slot, if the scheduler started this run. */
  scheduledFor: instantSchema.optional(),
  state: runStateSchema,
  /** The number of the last event that this snapshot includes. */
  seq: z.int(),
  steps: z.array(stepSchema),
  placeholders: z.array(placeholderSchema),
  components: z.array(componentSchema),
  prompt: promptSchema.optional(),
  error: z.string().optional(),
});
export type Run = z.infer<typeof runSchema>;
