import type { DuckDBConnection } from '@duckdb/node-api';
import type { TableColumn } from '../formats/fileContent';
import { checkLiterals } from './checkLiterals';
import type { QueryFailure, QueryProvenance, QueryScope } from './query';
import {
  formatSelect,
  listNodes,
  parseSelect,
  type SyntaxNode,
} from './syntaxTree';

export interface ValidQuery {
  select: SyntaxNode;
  /** The statement without comments or a semicolon, for use as a subquery. */
  subquery: string;
  sourceColumns: TableColumn[];
  provenance: QueryProvenance;
}

const MAX_ERROR_LENGTH = 400;
const FORBIDDEN_SOURCES = [
  'TABLE_FUNCTION',
  'SHOW_REF',
  'EXPRESSION_LIST',
  'RECURSIVE_CTE_NODE',
];

/** Returns one name per table scan. Throws unless `select` reads whole tables of `scope` and nothing else. */
function checkSources(select: SyntaxNode, scope: QueryScope): string[] {
  const nodes = listNodes(select);
  const tableNames = scope.tables.map(({ name }) => name);
  const cteNames = nodes
    .flatMap(node => node.cte_map?.map ?? [])
    .map(({ key }) => key.toLowerCase());
  const referencedNames = nodes
    .filter(({ type }) => type === 'BASE_TABLE')
    .map(node => node.table_name?.toLowerCase() ?? '');
  const scannedNames = referencedNames.filter(name =>
    tableNames.includes(name),
  );
  if (
    scannedNames.length === 0 ||
    referencedNames.some(
      name => ![...tableNames, ...cteNames].includes(name),
    ) ||
    nodes.some(({ type = '' }) => FORBIDDEN_SOURCES.includes(type))
  ) {
    throw new Error(
      `The query must select only from these tables: ${tableNames.join(', ')}.`,
    );
  }
  if (nodes.some(node => node.sample || node.function_name === 'random')) {
    throw new Error(
      'The query must use whole tables, without sampling or random values.',
    );
  }
  return scannedNames;
}

export async function countRows(
  connection: DuckDBConnection,
  subquery: string,
): Promise<number> {
  const reader = await connection.runAndReadAll(
    `SELECT count(*) FROM (${subquery})`,
  );
  return Number(reader.value(0, 0));
}

async function countMatchedRows(
  connection: DuckDBConnection,
  select: SyntaxNode,
  tableName?: string,
): Promise<number | undefined> {
  const scan = listNodes(select).find(
    node => node.from_table?.table_name?.toLowerCase() === tableName,
  );
  if (!scan) {
    return undefined;
  }
  const filteredScan = await formatSelect(connection, {
    ...(await parseSelect(connection, 'SELECT 1')),
    from_table: scan.from_table,
    where_clause: scan.where_clause,
  });
  // A WHERE clause that refers to a select alias cannot be evaluated on its own.
  return countRows(connection, filteredScan).catch(() => undefined);
}

/** Validates `sql` and passes it to `execute`. Validation and database errors are returned, for repair. */
export async function withValidQuery<Result>(
  connection: DuckDBConnection,
  sql: string,
  scope: QueryScope,
  execute: (query: ValidQuery) => Promise<Result>,
): Promise<Result | QueryFailure> {
  try {
    const select = await parseSelect(connection, sql);
    const scannedNames = checkSources(select, scope);
    const provenance = {
      sql,
      tableNames: [...new Set(scannedNames)],
      filterNumbers: checkLiterals(select, scope),
      matchedRowCount:
        scannedNames.length === 1
          ? await countMatchedRows(connection, select, scannedNames[0])
          : undefined,
    };
    const sourceColumns = scope.tables
      .filter(({ name }) => scannedNames.includes(name))
      .flatMap(({ columns }) => columns);
    return await execute({
      select,
      sourceColumns,
      subquery: await formatSelect(connection, select),
      provenance,
    });
  } catch (error) {
    const [summary = ''] = (error as Error).message.split(/\n+LINE \d/);
    return { sql, error: summary.slice(0, MAX_ERROR_LENGTH) };
  }
}
