import { and, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';
import { messages, type MessageKey } from '../conversations/tables';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { attachments, type AttachmentRecord } from './tables';

/** A file of the conversation, or a member of one of its archives. */
export interface TaskAttachment extends AttachmentRecord {
  /** The position of the latest message that carried it. */
  messagePosition: number;
  /** It was sent with the question that this run answers. */
  isCurrent: boolean;
}

const selectAttachingMessages = prepareQuery(
  (db, { conversationId, position }: Placeholders<MessageKey>) =>
    db
      .select({ position: messages.position, ids: messages.attachmentIds })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, conversationId),
          lte(messages.position, position),
          sql`cardinality(${messages.attachmentIds}) > 0`,
        ),
      )
      .orderBy(desc(messages.position)),
);

/** Loads the files sent up to `questionPosition`, newest message first, each archive followed by its members. */
export async function loadTaskAttachments(
  db: Database,
  conversationId: string,
  questionPosition: number,
): Promise<TaskAttachment[]> {
  const attachingMessages = await selectAttachingMessages(db, {
    conversationId,
    position: questionPosition,
  });
  const uploadIds = [...new Set(attachingMessages.flatMap(({ ids }) => ids))];
  if (uploadIds.length === 0) {
    return [];
  }
  const records = await db
    .select()
    .from(attachments)
    .where(
      or(
        inArray(attachments.id, uploadIds),
        inArray(attachments.archiveId, uploadIds),
      ),
    )
    .orderBy(sql`${attachments.archiveId} nulls first`, attachments.fileName);

  return uploadIds.flatMap(uploadId => {
    const messagePosition =
      attachingMessages.find(({ ids }) => ids.includes(uploadId))?.position ??
      0;
    const isCurrent = messagePosition === questionPosition;
    return records
      .filter(({ id, archiveId }) => (archiveId ?? id) === uploadId)
      .map(record => ({ ...record, messagePosition, isCurrent }));
  });
}
