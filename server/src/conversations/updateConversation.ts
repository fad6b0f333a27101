import { sql } from 'drizzle-orm';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { markChanged } from '../sync/markChanged';
import { conversations, isConversation } from './tables';
import { shortenTitle } from './titles';

type ConversationRecord = typeof conversations.$inferSelect;

interface ConversationUpdate extends Partial<
  Pick<
    ConversationRecord,
    'title' | 'named' | 'pinned' | 'unread' | 'updatedAt'
  >
> {
  /** Shortened, it becomes the title of a conversation that isn't `named` yet. */
  suggestedTitle?: string;
  addedMessageCount?: number;
}

const updateRecord = prepareQuery(
  (
    db,
    update: Placeholders<ConversationUpdate & { id: string; userId: string }>,
  ) => {
    const { id, userId, suggestedTitle, addedMessageCount, ...columns } =
      update;
    const { named, title, messageCount } = conversations;
    return db
      .update(conversations)
      .set({
        title:
          suggestedTitle &&
          sql`case when ${named} then ${title} else ${suggestedTitle} end`,
        // Always set, because an UPDATE needs at least one column.
        messageCount: sql`${messageCount} + ${addedMessageCount ?? 0}`,
        ...columns,
      })
      .where(isConversation(userId, id))
      .returning({ messageCount });
  },
);

export async function updateConversation(
  scope: UserTransaction,
  id: string,
  { suggestedTitle = '', ...update }: ConversationUpdate,
): Promise<Pick<ConversationRecord, 'messageCount'>> {
  const [updated] = await updateRecord(scope.tx, {
    ...update,
    id,
    userId: scope.userId,
    suggestedTitle: shortenTitle(suggestedTitle) || undefined,
  });
  if (!updated) {
    throw notFound('conversation');
  }
  await markChanged(scope, 'conversations', id);
  return updated;
}
