import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import type { Cache } from './cache';

export interface CachedReply<Reply> {
  store: StoreApi<{ reply?: Reply }>;
  /** A failure leaves the last reply in place. */
  refresh(): Promise<void>;
}

/** A reply that changes only when the server does, so sync doesn't carry it. */
export function createCachedReply<Reply>(
  http: HttpClient,
  cache: Cache,
  path: string,
  schema: z.ZodType<Reply>,
): CachedReply<Reply> {
  const store = createStore<{ reply?: Reply }>(() => ({}));
  const key = `replies${path}`;

  const refresh = coalesce(async () => {
    if (!store.getState().reply) {
      store.setState({ reply: await cache.read(key, schema) });
    }
    const reply = await http.get(path, schema).catch(() => undefined);
    if (reply) {
      store.setState({ reply });
      await cache.write({ [key]: reply });
    }
  });

  return { store, refresh };
}
