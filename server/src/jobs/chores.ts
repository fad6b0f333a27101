import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';

/** Recurring upkeep. Every process does it, so it must be safe to do twice at once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

/** Returns a function that stops them, and waits for those under way. */
export function startChores(chores: Chore[], log: Log): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = chores.map(async chore => {
    while (!signal.aborted) {
      await chore
        .run()
        .catch(err => log.warn({ err, chore: chore.name }, 'A chore failed'));
      await sleep(chore.everyMs, undefined, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
