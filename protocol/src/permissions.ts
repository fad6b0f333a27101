import * as z from 'zod';
import { instantSchema, ownerIdSchema } from './common';

export const agentSchema = z.enum([
  'research',
  'summarise',
  'weather',
  'data',
  'journal',
  'files',
  'device',
]);
export type Agent = z.infer<typeof agentSchema>;

export const decisionSchema = z.enum(['unset', 'allowed', 'denied']);
export type Decision = z.infer<typeof decisionSchema>;

export const permissionAnswerSchema = z.enum(['once', 'always', 'deny']);
export type PermissionAnswer = z.infer<typeof permissionAnswerSchema>;

export const toolPermissionSchema = z.object({
  userId: ownerIdSchema,
  tool: z.string(),
  agent: agentSchema,
  name: z.string(),
  purpose: z.string(),
  decision: decisionSchema,
  updatedAt: instantSchema.nullable(),
});
export type ToolPermission = z.infer<typeof toolPermissionSchema>;
