import type { ServerFrame } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Clock } from '../clock';
import { publishFrames } from '../events/bus';
import type { Database } from './database';
import { prepareQuery, type Placeholders } from './preparedQuery';

export interface UserTransaction {
  tx: Database;
  userId: string;
  now: Date;
  /** Sent to all of the user's sockets when the transaction commits. */
  frames: ServerFrame[];
}

const lockUser = prepareQuery(
  (db, { userId }: Placeholders<{ userId: string }>) =>
    db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update'),
);

/**
 * Every write to a user's data takes that user's row lock first. Their writes
 * therefore happen one at a time: the audit chain can't fork, the sync cursor
 * can't skip, and a denial can't race the use of a tool. Keep slow work outside.
 */
export function inUserTransaction<Result>(
  { db, clock }: { db: Database; clock: Clock },
  userId: string,
  work: (scope: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockUser(tx, { userId });
    const scope: UserTransaction = { tx, userId, now: clock.now(), frames: [] };
    const result = await work(scope);
    if (scope.frames.length > 0) {
      await publishFrames(tx, userId, scope.frames);
    }
    return result;
  });
}
