import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './common';
import { MAX_PATH_LENGTH } from './workspacePath';

export const MAX_WORKSPACE_READ_BYTES = 10 * 1024 * 1024;
export const MAX_WORKSPACE_WRITE_LENGTH = 250_000;
export const MAX_LISTED_ENTRIES = 1000;
/** How long the server waits for the result of a confirmed action. */
export const DEVICE_TIMEOUT_MS = 2 * 60_000;
/** How long after its user's confirmation a device may still start an action. */
export const CONFIRMATION_LIFETIME_MS = 10 * 60_000;

/** What a device reports about itself. Both folder fields are null when none is chosen. */
export const workspaceReportSchema = z.object({
  supported: z.boolean().default(true),
  folderUri: textSchema(4 * MAX_PATH_LENGTH).nullable(),
  /** Shown to the user. It is absolute only where the platform discloses that. */
  folderPath: textSchema(MAX_PATH_LENGTH).nullable(),
});
export type WorkspaceReport = z.infer<typeof workspaceReportSchema>;

export const deviceWorkspaceSchema = workspaceReportSchema.extend({
  userId: idSchema,
  deviceId: idSchema,
  grantedAt: instantSchema.nullable(),
});
export type DeviceWorkspace = z.infer<typeof deviceWorkspaceSchema>;

const actionBase = z.object({
  kind: z.literal('device'),
  /** The only device that may answer the prompt. */
  deviceId: idSchema,
  folderUri: z.string(),
  folderPath: z.string(),
  path: z.string(),
});

export const deviceActionSchema = z.discriminatedUnion('operation', [
  actionBase.extend({ operation: z.literal(['list', 'read', 'delete']) }),
  actionBase.extend({ operation: z.literal('write'), content: z.string() }),
  actionBase.extend({ operation: z.literal('move'), destination: z.string() }),
]);
export type DeviceAction = z.infer<typeof deviceActionSchema>;
export type DeviceOperation = DeviceAction['operation'];

export const deviceResultSchema = z.object({
  outcome: z.enum(['done', 'denied', 'error']),
  /** The user-facing cause of a denial or an error. */
  reason: textSchema(2 * MAX_PATH_LENGTH).optional(),
});
export type DeviceResult = z.infer<typeof deviceResultSchema>;

const directoryEntrySchema = z.object({
  name: z.string().max(MAX_PATH_LENGTH),
  type: z.enum(['file', 'directory']),
  sizeBytes: z.int().nonnegative(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

const listingSchema = z.object({
  type: z.literal('listing'),
  entries: z.array(directoryEntrySchema).max(MAX_LISTED_ENTRIES),
  totalCount: z.int().nonnegative(),
});
export type DirectoryListing = z.infer<typeof listingSchema>;

/** The output of `list` or `read`. It is uploaded by HTTP, because it can exceed a socket frame. */
export const deviceDataSchema = z.discriminatedUnion('type', [
  listingSchema,
  z.object({
    type: z.literal('file'),
    base64: z.string().max(4 * Math.ceil(MAX_WORKSPACE_READ_BYTES / 3)),
  }),
]);
export type DeviceData = z.infer<typeof deviceDataSchema>;
