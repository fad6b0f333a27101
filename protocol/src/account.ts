import * as z from 'zod';
import { idSchema, instantSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  oidcSubject: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  createdAt: instantSchema,
  memoryEnabled: z.boolean(),
  deletionStatus: z.enum(['none', 'requested', 'done']),
});
export type User = z.infer<typeof userSchema>;
