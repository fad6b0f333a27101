import type { Database } from './database';

/**
 * Memoises `prepare` for each drizzle session: the pool, or one pooled connection.
 * Building a query costs more CPU than sending it, so use this on per-request paths.
 */
export function memoizeQuery<Query extends object>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return db => {
    const query = queriesBySession.get(db._.session) ?? prepare(db);
    queriesBySession.set(db._.session, query);
    return query;
  };
}
