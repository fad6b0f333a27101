import { coalesce } from '../api/coalesce';

/** HTTP/1.1 clients open 4 to 6 connections to a host. The rest stay free for the user's requests. */
export const PREFETCH_CONCURRENCY = 3;
const MAX_QUEUE_LENGTH = 16;

/** Returns a function that enqueues `items` ahead of earlier ones, and drops the overflow. */
export function createPrefetchQueue<Item>(
  prefetchItem: (item: Item) => Promise<void>,
): (items: Item[]) => Promise<void> {
  let queue: Item[] = [];

  const drainQueue = coalesce(async () => {
    while (queue.length > 0) {
      const batch = queue.splice(0, PREFETCH_CONCURRENCY);
      await Promise.all(batch.map(item => prefetchItem(item)));
    }
  });

  return items => {
    queue = [...new Set([...items, ...queue])].slice(0, MAX_QUEUE_LENGTH);
    return drainQueue();
  };
}
