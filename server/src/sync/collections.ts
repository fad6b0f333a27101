import type { SyncItem, SyncKind } from '@binnacle/protocol';
import { loadUser } from '../account/users';
import { findAttachments, toAttachment } from '../attachments/attachments';
import type { Context } from '../context';
import { loadConversations } from '../conversations/conversations';
import { listHandlers } from '../formatHandlers/listHandlers';
import { loadEntries } from '../journal/entries';
import { loadMemories, toMemory } from '../memory/memories';
import { listPermissions } from '../permissions/permissions';
import { listTasks } from '../schedules/taskRecords';

/** Gives the objects that still exist, by their keys. */
type Loader<Item> = (
  context: Context,
  userId: string,
  keys: string[],
) => Promise<Map<string, Item>>;

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export const collections: { [Kind in SyncKind]: Loader<SyncItem<Kind>> } = {
  account: async ({ db }, userId) => byId([await loadUser(db, userId)]),
  attachments: async ({ db }, userId, ids) =>
    byId((await findAttachments(db, userId, ids)).map(toAttachment)),
  conversations: ({ db }, userId, ids) =>
    loadConversations(db, userId, ids).then(byId),
  formatHandlers: ({ db }, userId) => listHandlers(db, userId).then(byId),
  journal: ({ db }, userId, ids) => loadEntries(db, userId, ids).then(byId),
  memories: async ({ db }, userId, ids) =>
    byId((await loadMemories(db, userId, ids)).map(toMemory)),
  permissions: async (context, userId) => {
    const permissions = await listPermissions(context, userId);
    return new Map(permissions.map(each => [each.tool, each]));
  },
  tasks: ({ db }, userId) => listTasks(db, userId).then(byId),
};
