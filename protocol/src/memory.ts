import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './common';

export const MAX_MEMORY_LENGTH = 500;

export const memorySchema = z.object({
  id: idSchema,
  text: z.string(),
  /** Null for a memory that the user added. The conversation may have been deleted. */
  sourceConversationId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Memory = z.infer<typeof memorySchema>;

export const memoryInputSchema = z.object({
  text: textSchema(MAX_MEMORY_LENGTH)
    .trim()
    .min(1, 'Write what should be remembered.'),
});
