import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';

/** Drizzle accepts a placeholder wherever it accepts SQL, although its types don't always say so. */
type Placeholder<Value> = Value extends null | undefined ? Value : SQL;

export type Placeholders<Values> = {
  [Name in keyof Values]: Placeholder<Values[Name]>;
};

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

function createPlaceholders<Values extends object>(
  values: Values,
): Placeholders<Values> {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    value === null || value === undefined ? value : sql.placeholder(name),
  ]);
  return Object.fromEntries(entries);
}

/** Equal for two sets of values that produce the same SQL text. */
function getSignature(values: object): string {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => (value === null ? `${name}=null` : name))
    .join();
}

/**
 * Returns a function that runs the query of `buildQuery` as a prepared statement. Building and
 * planning a query cost more than running it, so use this for the queries that every run makes.
 * `buildQuery` receives a placeholder for each value, except null and undefined ones.
 */
export function prepareQuery<Values extends object, Result>(
  buildQuery: (
    db: Database,
    placeholders: Placeholders<Values>,
  ) => { prepare(name: string): Statement<Result> },
): (db: Database, values: Values) => Promise<Result> {
  // A session is the pool, or one pooled connection.
  const statementsBySession = new WeakMap<
    object,
    Map<string, Statement<Result>>
  >();
  return (db, values) => {
    const statements = statementsBySession.get(db._.session) ?? new Map();
    statementsBySession.set(db._.session, statements);
    const signature = getSignature(values);
    if (!statements.has(signature)) {
      statementCount += 1;
      const query = buildQuery(db, createPlaceholders(values));
      statements.set(signature, query.prepare(`binnacle_${statementCount}`));
    }
    return statements.get(signature).execute(values);
  };
}
