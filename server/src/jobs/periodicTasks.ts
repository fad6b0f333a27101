import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';

/** Recurring upkeep. Every process does it, so it must be safe to do twice at once. */
export interface PeriodicTask {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

/** Returns a function that stops them, and waits for those under way. */
export function startPeriodicTasks(
  tasks: PeriodicTask[],
  log: Log,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = tasks.map(async task => {
    while (!signal.aborted) {
      await task
        .run()
        .catch(err =>
          log.warn({ err, task: task.name }, 'A periodic task failed'),
        );
      await sleep(task.everyMs, undefined, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
