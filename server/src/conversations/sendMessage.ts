import { randomUUID } from 'node:crypto';
import type { NewMessage, SentMessage } from '@binnacle/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { linkAttachments } from '../attachments/messageAttachments';
import type { UserTransaction } from '../db/userTransaction';
import { Problem } from '../problem';
import { queueRun } from '../runs/queueRun';
import { toRun } from '../runs/snapshot';
import { runs, type RunRecord } from '../runs/tables';
import { loadConversation, updateConversation } from './conversations';
import { toMessage, type MessageRecord } from './messages';
import { conversations, messages } from './tables';
import { titleUnlessNamed } from './titles';

interface Sending extends NewMessage {
  conversationId: string;
  deviceId: string;
}

function receipt(
  question: MessageRecord,
  answer: MessageRecord,
  run: RunRecord,
): SentMessage {
  return {
    message: toMessage(question, null),
    answer: toMessage(answer, run),
    run: toRun(run),
  };
}

async function repeatReceipt(
  { tx, userId }: UserTransaction,
  conversationId: string,
  question: MessageRecord,
): Promise<SentMessage> {
  await loadConversation(tx, userId, conversationId);
  const [earlier] = await tx
    .select()
    .from(runs)
    .innerJoin(messages, eq(messages.id, runs.messageId))
    .where(
      and(eq(runs.id, question.runId), eq(runs.conversationId, conversationId)),
    );
  if (!earlier || question.role !== 'user') {
    throw new Problem('id_taken', 'That message id is already in use.', 409);
  }
  return receipt(question, earlier.messages, earlier.runs);
}

/** Stores a question with its empty answer, and queues the run that fills it. */
export async function sendMessage(
  scope: UserTransaction,
  {
    id,
    text,
    attachmentIds,
    conversationId,
    deviceId,
    timezone,
    locale,
  }: Sending,
): Promise<SentMessage> {
  const { tx, userId, now } = scope;
  const [sent] = await tx.select().from(messages).where(eq(messages.id, id));
  if (sent) {
    return repeatReceipt(scope, conversationId, sent);
  }

  const { messageCount } = await updateConversation(scope, conversationId, {
    title: titleUnlessNamed(text),
    messageCount: sql`${conversations.messageCount} + 2`,
    updatedAt: now,
  });
  const turn = { userId, conversationId, runId: randomUUID(), createdAt: now };
  const question: MessageRecord = {
    ...turn,
    id,
    position: messageCount - 1,
    role: 'user',
    text,
    attachmentIds: [...new Set(attachmentIds)],
  };
  const answer: MessageRecord = {
    ...turn,
    id: randomUUID(),
    position: messageCount,
    role: 'assistant',
    text: '',
    attachmentIds: [],
  };
  await tx.insert(messages).values([question, answer]);
  await linkAttachments(scope, question);
  const run = await queueRun(scope, answer, {
    question: text,
    deviceId,
    timezone: timezone ?? 'UTC',
    locale: locale ?? 'en-GB',
  });
  return receipt(question, answer, run);
}
