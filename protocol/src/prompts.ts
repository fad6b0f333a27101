import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { handlerApprovalSchema } from './formatHandlers';
import { agentSchema } from './permissions';
import { deviceActionSchema } from './workspace';

const promptFields = {
  id: idSchema,
  stepId: idSchema,
  tool: z.string(),
  agent: agentSchema,
  name: z.string(),
  purpose: z.string(),
  /** The exact texts that would leave the server. */
  outgoing: z.array(z.string()),
  expiresAt: instantSchema,
};

export const permissionPromptSchema = z.object({
  kind: z.literal('permission'),
  ...promptFields,
});
export type PermissionPrompt = z.infer<typeof permissionPromptSchema>;

const privateOriginSchema = z.enum(['files', 'journal', 'workspace']);
export type PrivateOrigin = z.infer<typeof privateOriginSchema>;

/** What needs a yes each time, even from a tool that is Allowed. */
const sensitiveActionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('disclose'),
    derivedFrom: z.array(privateOriginSchema),
  }),
  handlerApprovalSchema,
  deviceActionSchema,
]);
export type SensitiveAction = z.infer<typeof sensitiveActionSchema>;

export const confirmationPromptSchema = z.object({
  kind: z.literal('confirmation'),
  action: sensitiveActionSchema,
  ...promptFields,
});
export type ConfirmationPrompt = z.infer<typeof confirmationPromptSchema>;

export const promptSchema = z.discriminatedUnion('kind', [
  permissionPromptSchema,
  confirmationPromptSchema,
]);
export type Prompt = z.infer<typeof promptSchema>;
