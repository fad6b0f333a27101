import type { ConversationMatch, Page } from '@binnacle/protocol';
import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { matchAllWords, wordsOf } from '../db/wordSearch';
import { conversationFields } from './conversations';
import { conversations, messages } from './tables';

const PAGE_SIZE = 50;
const EXCERPT_LEAD = 30;
const EXCERPT_LENGTH = 120;

async function loadExcerpts(
  db: Database,
  conversationIds: string[],
  words: string[],
): Promise<Map<string, string>> {
  const { text, conversationId, position } = messages;
  const start = sql<number>`greatest(strpos(lower(${text}), lower(${words[0]})) - ${EXCERPT_LEAD}, 1)`;
  const rows = await db
    .selectDistinctOn([conversationId], {
      conversationId,
      start,
      excerpt: sql<string>`substr(${text}, ${start}, ${EXCERPT_LENGTH})`,
    })
    .from(messages)
    .where(
      and(inArray(conversationId, conversationIds), matchAllWords(text, words)),
    )
    .orderBy(conversationId, desc(position));
  return new Map(
    rows.map(row => {
      const line = row.excerpt.replace(/\s+/g, ' ');
      const cut = row.start > 1 ? line.replace(/^(\S{0,15} )?/, '…') : line;
      return [row.conversationId, cut];
    }),
  );
}

/** Those with every word in their title or in one message: pinned first, then newest. */
export async function searchConversations(
  db: Database,
  userId: string,
  query: string,
  offset: number,
): Promise<Page<ConversationMatch>> {
  const words = wordsOf(query);
  const mentioning = db
    .select({ id: messages.conversationId })
    .from(messages)
    .where(
      and(eq(messages.userId, userId), matchAllWords(messages.text, words)),
    );
  const matches = or(
    matchAllWords(conversations.title, words),
    inArray(conversations.id, mentioning),
  );
  const searching = words.length > 0;

  const rows = await db
    .select(conversationFields)
    .from(conversations)
    .where(
      and(eq(conversations.userId, userId), searching ? matches : undefined),
    )
    .orderBy(
      desc(conversations.pinned),
      desc(conversations.updatedAt),
      conversations.id,
    )
    .offset(offset)
    .limit(PAGE_SIZE + 1);

  const found = rows.slice(0, PAGE_SIZE);
  const ids = found.map(({ id }) => id);
  const excerpts = searching ? await loadExcerpts(db, ids, words) : undefined;
  return {
    items: found.map(each => ({ ...each, excerpt: excerpts?.get(each.id) })),
    next: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : undefined,
  };
}
