import { Logger } from 'graphile-worker';
import type { Log } from '../log';

/** Passes on the queue's own troubles, and not its line for every job. */
export function queueLogger(log: Log): Logger {
  return new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) {
      log.warn({ source: 'queue' }, message);
    }
  });
}
