import * as z from 'zod';
import { idSchema, instantSchema, ownerIdSchema, textSchema } from './common';

export const MAX_MEMORY_LENGTH = 500;

export const memorySchema = z.object({
  id: idSchema,
  userId: ownerIdSchema,
  text: z.string(),
  /** Null for a memory added outside a conversation. The conversation may have been deleted. */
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

export const newMemorySchema = memoryInputSchema.extend({
  sourceConversationId: idSchema.nullish(),
});
export type NewMemory = z.infer<typeof newMemorySchema>;
