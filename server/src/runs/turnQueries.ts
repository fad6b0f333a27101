import { and, desc, eq, lt } from 'drizzle-orm';
import {
  conversations,
  messages,
  type MessageKey,
} from '../conversations/tables';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { runs } from './tables';

const MAX_EARLIER_TURNS = 6;

export const selectAnswer = prepareQuery(
  (db, { messageId }: Placeholders<{ messageId: string }>) =>
    db
      .select({ position: messages.position, scope: conversations.scope })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(eq(messages.id, messageId)),
);

/** Selects the runs before `position`, latest first. */
export const selectEarlierTurns = prepareQuery(
  (db, { conversationId, position }: Placeholders<MessageKey>) =>
    db
      .select({
        question: runs.question,
        outline: runs.outline,
        steps: runs.steps,
        closing: runs.closing,
        memory: runs.memory,
      })
      .from(messages)
      .innerJoin(runs, eq(runs.messageId, messages.id))
      .where(
        and(
          eq(messages.conversationId, conversationId),
          lt(messages.position, position),
        ),
      )
      .orderBy(desc(messages.position))
      .limit(MAX_EARLIER_TURNS),
);
