import { messageSchema, type Message } from '@binnacle/protocol';
import * as z from 'zod';
import { coalesce } from '../api/coalesce';
import { thoseThatFit, type Cache } from './cache';

const CONVERSATIONS_KEPT = 40;
const MESSAGES_KEPT = 40;
const PREFIX = 'messages/';
const RECENT_KEY = 'recent-messages';

const messagesSchema = z.array(messageSchema);
const keysSchema = z.array(z.string());

interface ThreadCache {
  read(conversationId: string): Promise<Message[]>;
  write(conversationId: string, messages: Message[]): void;
}

/** The last messages of the conversations used most recently, to read offline. */
export function createThreadCache(cache: Cache): ThreadCache {
  const unsaved = new Map<string, Message[]>();

  const save = coalesce(async () => {
    const earlier = (await cache.read(RECENT_KEY, keysSchema)) ?? [];
    const written = [...unsaved].filter(([, messages]) => messages.length > 0);
    const recent = [
      ...written.map(([key]) => key).reverse(),
      ...earlier.filter(key => !unsaved.has(key)),
    ].slice(0, CONVERSATIONS_KEPT);
    unsaved.clear();
    const values = written.map(([key, messages]) => [
      key,
      thoseThatFit(messages.slice(-MESSAGES_KEPT).reverse()).reverse(),
    ]);
    await cache.write({ ...Object.fromEntries(values), [RECENT_KEY]: recent });
    const stored = await cache.keys(PREFIX);
    await cache.remove(stored.filter(key => !recent.includes(key)));
  });

  return {
    read: async id => (await cache.read(PREFIX + id, messagesSchema)) ?? [],
    write(id, messages) {
      unsaved.set(PREFIX + id, messages);
      void save();
    },
  };
}
