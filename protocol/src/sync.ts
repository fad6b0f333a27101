import * as z from 'zod';
import { userSchema } from './account';
import { attachmentSchema } from './attachments';
import { conversationSchema } from './conversations';
import { formatHandlerSchema } from './formatHandlers';
import { journalEntrySchema } from './journal';
import { memorySchema } from './memory';
import { toolPermissionSchema } from './permissions';
import { scheduledTaskSchema } from './schedules';

export interface Changes<Item> {
  changed: Item[];
  deleted: string[];
}

function changesSchema<Item>(item: z.ZodType<Item>): z.ZodType<Changes<Item>> {
  return z.object({ changed: z.array(item), deleted: z.array(z.string()) });
}

const collectionsSchema = z.object({
  account: changesSchema(userSchema),
  /** Uploads only; `GET /attachments/{id}` lists an archive's members. */
  attachments: changesSchema(attachmentSchema),
  conversations: changesSchema(conversationSchema),
  formatHandlers: changesSchema(formatHandlerSchema),
  journal: changesSchema(journalEntrySchema),
  memories: changesSchema(memorySchema),
  /** Only tools that the user has decided on; `GET /permissions` lists all. */
  permissions: changesSchema(toolPermissionSchema),
  tasks: changesSchema(scheduledTaskSchema),
});
type Collections = z.infer<typeof collectionsSchema>;

export type SyncKind = keyof Collections;
export type SyncItem<Kind extends SyncKind> =
  Collections[Kind]['changed'][number];

export const syncPageSchema = collectionsSchema.extend({
  /** The next request's `since`. The first request uses 0. */
  cursor: z.int(),
  more: z.boolean(),
  /** The next request's optional `epoch`. It changes when the database is restored. */
  epoch: z.string(),
  /** The database was restored, so the pages restart from 0 and replace the device's copy. */
  reset: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
