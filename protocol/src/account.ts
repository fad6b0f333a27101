import * as z from 'zod';
import { devicePlatformSchema } from './auth';
import { idSchema, instantSchema, ownerIdSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  oidcSubject: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  createdAt: instantSchema,
  memoryEnabled: z.boolean(),
  deletionStatus: z.enum(['none', 'requested', 'done']),
  /** When the data will be purged. Set while `deletionStatus` is `requested`. */
  purgeAt: instantSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = userSchema.pick({ memoryEnabled: true });

export const DELETION_CONFIRMATION = 'DELETE';
export const PURGE_DELAY_DAYS = 7;
/** The error code for a request from an account that awaits its purge. */
export const DELETION_REQUESTED_CODE = 'deletion_requested';

export const deletionRequestSchema = z.object({
  confirm: z.literal(DELETION_CONFIRMATION, 'Type DELETE to confirm.'),
});

export const deletionLookupSchema = z.object({ deleted: z.boolean() });

export const deviceSchema = z.object({
  id: idSchema,
  userId: ownerIdSchema,
  platform: devicePlatformSchema,
  signedInAt: instantSchema,
  lastSeenAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;
