import * as z from 'zod';
import { attachmentIdsSchema } from './attachments';
import {
  idSchema,
  instantSchema,
  localeSchema,
  textSchema,
  timezoneSchema,
} from './common';
import { componentSchema } from './components';
import { runSchema } from './runs';

export const MAX_MESSAGE_LENGTH = 8000;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(['user', 'assistant', 'system']),
  text: z.string(),
  createdAt: instantSchema,
  /** Rises through a conversation. */
  position: z.int(),
  runId: idSchema.optional(),
  attachmentIds: attachmentIdsSchema.optional(),
  components: z.array(componentSchema),
  /** On an assistant's message, the run that fills its dashboard. */
  run: runSchema.omit({ components: true }).optional(),
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({
  id: idSchema,
  text: textSchema(MAX_MESSAGE_LENGTH).trim().min(1, 'Write a message first.'),
  attachmentIds: attachmentIdsSchema.optional(),
  timezone: timezoneSchema.optional(),
  locale: localeSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const sentMessageSchema = z.object({
  message: messageSchema,
  /** The assistant's message, still empty. */
  answer: messageSchema,
  run: runSchema,
});
export type SentMessage = z.infer<typeof sentMessageSchema>;
