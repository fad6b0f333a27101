import { randomUUID } from 'node:crypto';
import type { NewMessage, SentMessage } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import { linkAttachments } from '../attachments/messageAttachments';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { Problem } from '../problem';
import { queueRun } from '../runs/queueRun';
import { toRun } from '../runs/snapshot';
import { runs, type RunRecord } from '../runs/tables';
import { loadConversation } from './conversations';
import { toMessage, type MessageRecord } from './messages';
import { messages } from './tables';
import { updateConversation } from './updateConversation';

interface SendRequest extends NewMessage {
  conversationId: string;
  deviceId: string;
}

const selectMessage = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  db.select().from(messages).where(eq(messages.id, id)),
);

const insertMessage = prepareQuery((db, message: Placeholders<MessageRecord>) =>
  db.insert(messages).values(message),
);

function toSentMessage(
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

async function loadSentMessage(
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
  return toSentMessage(question, earlier.messages, earlier.runs);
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
  }: SendRequest,
): Promise<SentMessage> {
  const { tx, userId, now } = scope;
  const [sent] = await selectMessage(tx, { id });
  if (sent) {
    return loadSentMessage(scope, conversationId, sent);
  }

  const { messageCount } = await updateConversation(scope, conversationId, {
    suggestedTitle: text,
    addedMessageCount: 2,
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
  await insertMessage(tx, question);
  await insertMessage(tx, answer);
  await linkAttachments(scope, question);
  const run = await queueRun(scope, answer, {
    question: text,
    deviceId,
    timezone: timezone ?? 'UTC',
    locale: locale ?? 'en-GB',
  });
  return toSentMessage(question, answer, run);
}
