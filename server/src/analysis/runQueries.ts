import type { DuckDBConnection } from '@duckdb/node-api';
import { withCachedDatabase } from './cachedDatabase';
import { inferResultUnits } from './columnUnits';
import { combinesAmounts, partitionByUnit } from './mixedUnits';
import type { QueryFailure, QueryResult, QueryScope } from './query';
import { convertColumn } from './resultColumns';
import { listNodes } from './syntaxTree';
import { countRows, withValidQuery, type ValidQuery } from './validateQuery';

const MAX_RESULT_ROWS = 1000;
const MAX_RESULT_CELLS = 10_000;

/** Returns the SQL of `query`, changed so that no result combines amounts of different units. */
async function separateUnits(
  connection: DuckDBConnection,
  query: ValidQuery,
): Promise<string> {
  let sql = query.subquery;
  for (const table of query.mixedTables) {
    if (await combinesAmounts(connection, query.select, table)) {
      sql = partitionByUnit(query.select, sql, table);
    }
  }
  return sql;
}

async function readResult(
  connection: DuckDBConnection,
  query: ValidQuery,
): Promise<QueryResult> {
  const { select, sourceColumns, provenance } = query;
  const subquery = await separateUnits(connection, query);
  const reader = await connection.runAndReadAll(
    `FROM (${subquery}) LIMIT ${MAX_RESULT_ROWS + 1}`,
  );
  const names = reader.columnNames();
  const rowLimit = Math.min(
    MAX_RESULT_ROWS,
    Math.ceil(MAX_RESULT_CELLS / names.length),
  );
  const rows = reader.getRowsJS().slice(0, rowLimit);
  const units = inferResultUnits(select, sourceColumns, names);
  const aggregateAliases = listNodes(select)
    .filter(
      node =>
        node.alias &&
        listNodes(node).some(child =>
          /^(count|sum|avg)/.test(child.function_name ?? ''),
        ),
    )
    .map(({ alias }) => alias);
  const columns = names.map((name, index) => ({
    name,
    ...convertColumn(
      name,
      rows.map(row => row[index] ?? null),
      aggregateAliases.includes(name),
    ),
  }));
  return {
    ...provenance,
    columns: columns.map(({ name, type }, index) => ({
      name,
      type,
      unit: type === 'number' ? units[index] : undefined,
    })),
    rows: rows.map((_, rowIndex) =>
      columns.map(({ cells }) => cells[rowIndex] ?? null),
    ),
    isPerUnit: subquery !== query.subquery,
    hasLimit: listNodes(select).some(({ type }) => type === 'LIMIT_MODIFIER'),
    totalRowCount:
      reader.currentRowCount > MAX_RESULT_ROWS
        ? await countRows(connection, subquery)
        : reader.currentRowCount,
  };
}

/** Runs each of `queries` over the whole tables. One query's failure does not affect the others. */
export function runQueries({
  queries,
  ...scope
}: QueryScope & { queries: string[] }): Promise<
  (QueryResult | QueryFailure)[]
> {
  return withCachedDatabase(scope.tables, async connection => {
    const outcomes: (QueryResult | QueryFailure)[] = [];
    for (const sql of queries) {
      outcomes.push(
        await withValidQuery(connection, sql, scope, query =>
          readResult(connection, query),
        ),
      );
    }
    return outcomes;
  });
}
