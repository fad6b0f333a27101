import type { Message, Page } from '@binnacle/protocol';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { toRun } from '../runs/snapshot';
import { runs, type RunRecord } from '../runs/tables';
import { loadConversation } from './conversations';
import { messages } from './tables';

export type MessageRecord = typeof messages.$inferSelect;

export function toMessage(
  record: MessageRecord,
  answering: RunRecord | null,
): Message {
  const message = { ...record, createdAt: record.createdAt.toISOString() };
  if (!answering) {
    return { ...message, components: [] };
  }
  const { components, ...run } = toRun(answering);
  return { ...message, components, run };
}

/** The newest messages before the cursor, oldest first. */
export async function listMessages(
  db: Database,
  userId: string,
  conversationId: string,
  { cursor, limit }: { cursor?: number; limit: number },
): Promise<Page<Message>> {
  await loadConversation(db, userId, conversationId);
  const rows = await db
    .select()
    .from(messages)
    .leftJoin(runs, eq(runs.messageId, messages.id))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        cursor === undefined ? undefined : lt(messages.position, cursor),
      ),
    )
    .orderBy(desc(messages.position))
    .limit(limit);
  const items = rows.reverse().map(row => toMessage(row.messages, row.runs));
  const oldest = items[0]?.position ?? 1;
  return { items, next: oldest > 1 ? String(oldest) : undefined };
}
