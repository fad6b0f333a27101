import { and, eq, inArray } from 'drizzle-orm';
import type { MessageRecord } from '../conversations/messages';
import { messages } from '../conversations/tables';
import type { UserTransaction } from '../db/userTransaction';
import { Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { isUnsent, updateAttachments } from './attachments';
import { attachments } from './tables';

/** Excludes the workspace tables that are stored with an answer. */
async function listSentUploadIds(
  { tx }: UserTransaction,
  conversationId: string,
): Promise<string[]> {
  const rows = await tx
    .select({ id: attachments.id })
    .from(attachments)
    .innerJoin(messages, eq(messages.id, attachments.messageId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.role, 'user'),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Each id must be an unsent upload, or a file already sent in the same conversation. */
export async function linkAttachments(
  scope: UserTransaction,
  { id: messageId, conversationId, attachmentIds }: MessageRecord,
): Promise<void> {
  if (attachmentIds.length === 0) {
    return;
  }
  await updateAttachments(
    scope,
    and(inArray(attachments.id, attachmentIds), isUnsent),
    { messageId },
  );
  const linkedIds = await listSentUploadIds(scope, conversationId);
  if (attachmentIds.some(id => !linkedIds.includes(id))) {
    throw new Problem(
      'attachment_not_found',
      'One of the files is no longer available. Remove it and attach it again.',
      404,
    );
  }
}

/** Call before deleting a conversation: the cascade would remove its files without telling devices. */
export async function markConversationAttachmentsChanged(
  scope: UserTransaction,
  conversationId: string,
): Promise<void> {
  for (const id of await listSentUploadIds(scope, conversationId)) {
    await markChanged(scope, 'attachments', id);
  }
}
