import type { DuckDBConnection } from '@duckdb/node-api';
import type { TableColumn } from '../formats/fileContent';
import { checkLiterals } from './checkLiterals';
import { applySingleUnit, findUnitTable, type UnitTable } from './mixedUnits';
import type { QueryFailure, QueryProvenance, QueryScope } from './query';
import {
  formatFilteredScan,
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
  /** The tables from which the query reads amounts of several units. */
  mixedTables: UnitTable[];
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
    nodes.some(({ type = '' }) => FORBIDDEN_SOURCES.includes(type)) ||
    nodes.some(node => node.table_name && node.schema_name)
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
  tableName = '',
): Promise<number | undefined> {
  const scan = await formatFilteredScan(connection, select, tableName);
  return scan ? countRows(connection, scan).catch(() => undefined) : undefined;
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
    const sourceColumns: TableColumn[] = [];
    const mixedTables: UnitTable[] = [];
    for (const table of scope.tables.filter(({ name }) =>
      scannedNames.includes(name),
    )) {
      const unitTable = await findUnitTable(connection, select, table);
      sourceColumns.push(...applySingleUnit(select, table.columns, unitTable));
      if (unitTable && unitTable.unitRows.length > 1) {
        mixedTables.push(unitTable);
      }
    }
    return await execute({
      select,
      sourceColumns,
      mixedTables,
      subquery: await formatSelect(connection, select),
      provenance,
    });
  } catch (error) {
    const [summary = ''] = (error as Error).message.split(/\n+LINE \d/);
    return { sql, error: summary.slice(0, MAX_ERROR_LENGTH) };
  }
}
