import { nextRunState, type RunTrigger } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { recordScheduledRunState } from '../schedules/hooks';
import { eventsBetween } from './eventsBetween';
import { toRun } from './snapshot';
import { runs, type RunRecord } from './tables';

interface RunKey {
  userId: string;
  runId: string;
}

/** A transaction with one run open for editing in place. */
export interface RunChange extends UserTransaction {
  run: RunRecord;
}

export type RunEdit<Result = void> = (
  change: RunChange,
) => Result | Promise<Result>;

const selectRun = prepareQuery((db, { userId, runId }: Placeholders<RunKey>) =>
  db
    .select()
    .from(runs)
    .where(and(eq(runs.userId, userId), eq(runs.id, runId))),
);

const updateRun = prepareQuery(
  (db, { id, ...columns }: Placeholders<Partial<RunRecord> & { id: string }>) =>
    db.update(runs).set(columns).where(eq(runs.id, id)),
);

export async function findRun(
  db: Database,
  { userId, runId }: RunKey,
): Promise<RunRecord> {
  const [run] = await selectRun(db, { userId, runId });
  if (!run) {
    throw notFound('run');
  }
  return run;
}

/** Snapshots `run`. The returned function lists the columns that were mutated since. */
function trackChanges(run: RunRecord): () => Partial<RunRecord> {
  const originalJson = new Map(
    Object.entries(run).map(([column, value]) => [
      column,
      JSON.stringify(value),
    ]),
  );
  return () =>
    Object.fromEntries(
      Object.entries(run).filter(
        ([column, value]) => JSON.stringify(value) !== originalJson.get(column),
      ),
    );
}

/** Applies `edit`, saves the changed columns, and emits an event for each change. */
export async function editRun<Result>(
  scope: UserTransaction,
  runId: string,
  edit: RunEdit<Result>,
): Promise<Result> {
  const run = await findRun(scope.tx, { userId: scope.userId, runId });
  const getChangedColumns = trackChanges(run);
  const before = toRun(run);
  const result = await edit({ ...scope, run });
  const events = eventsBetween(before, toRun(run));
  scope.frames.push(...events);
  run.seq += events.length;
  run.promptExpiresAt = run.prompt && new Date(run.prompt.expiresAt);
  const changedColumns = getChangedColumns();
  if (Object.keys(changedColumns).length > 0) {
    await updateRun(scope.tx, { ...changedColumns, id: run.id });
  }
  if (run.scheduledFor && run.state !== before.state) {
    await recordScheduledRunState(scope, run);
  }
  return result;
}

export function changeRun<Result>(
  context: Context,
  key: RunKey,
  edit: RunEdit<Result>,
): Promise<Result> {
  return inUserTransaction(context, key.userId, scope =>
    editRun(scope, key.runId, edit),
  );
}

export function moveRun(run: RunRecord, trigger: RunTrigger): void {
  const state = nextRunState(run.state, trigger);
  if (!state) {
    throw new Error(`A ${run.state} run can't ${trigger}`);
  }
  run.state = state;
}
