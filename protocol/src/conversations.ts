import * as z from 'zod';
import { idSchema, instantSchema, ownerIdSchema, textSchema } from './common';

const MAX_TITLE_LENGTH = 120;

const scopeSchema = z.enum(['general', 'journal']);
export type ConversationScope = z.infer<typeof scopeSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  userId: ownerIdSchema,
  title: z.string(),
  pinned: z.boolean(),
  scope: scopeSchema,
  /** One of its runs is working or waiting for an answer. */
  running: z.boolean(),
  /** An answer has arrived that no device has shown yet. */
  unread: z.boolean(),
  /** When its messages last changed. */
  updatedAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

const titleSchema = textSchema(MAX_TITLE_LENGTH)
  .trim()
  .min(1, 'Enter a title.');

export const newConversationSchema = z.object({
  /** Chosen by the client, it makes the request safe to repeat. */
  id: idSchema.optional(),
  scope: scopeSchema.optional(),
  title: titleSchema.optional(),
});
export type NewConversation = z.infer<typeof newConversationSchema>;

export const conversationChangeSchema = z
  .object({ title: titleSchema, pinned: z.boolean(), unread: z.boolean() })
  .partial();
export type ConversationChange = z.infer<typeof conversationChangeSchema>;

export const conversationMatchSchema = conversationSchema.extend({
  /** The words around a search's match in a message. */
  excerpt: z.string().optional(),
});
export type ConversationMatch = z.infer<typeof conversationMatchSchema>;
