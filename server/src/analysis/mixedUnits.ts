import {
  quotedIdentifier,
  quotedString,
  type DuckDBConnection,
} from '@duckdb/node-api';
import type { TableColumn } from '../formats/fileContent';
import {
  EXCHANGE_RATE_HEADER,
  isAmountHeader,
} from '../formats/table/currencyColumn';
import type { QueryTable } from './query';
import { formatFilteredScan, listNodes, type SyntaxNode } from './syntaxTree';

/** A table whose amounts have their currency, or other unit, in another column. */
export interface UnitTable {
  tableName: string;
  amountNames: string[];
  unitNames: string[];
  /** The distinct values of the `unitNames` columns, in the rows that a query reads. */
  unitRows: (string | null)[][];
}

const MAX_PARTITIONS = 200;

/** In a table with a unit column, only the columns of mixed units lack a sum. */
function isMixedAmount({ type, sum }: TableColumn): boolean {
  return type === 'number' && sum === undefined;
}

/** Returns lower-case names. */
function listColumnReferences(node: SyntaxNode): string[] {
  return listNodes(node).flatMap(
    child => child.column_names?.at(-1)?.toLowerCase() ?? [],
  );
}

/** True for a call such as `sum(COLUMNS(...))`, which may expand to any column. */
function isCallOnColumnPattern(node: SyntaxNode): boolean {
  return (
    node.function_name !== undefined &&
    listNodes(node).some(({ columns }) => columns === true)
  );
}

function refersToColumn(node: SyntaxNode, columnNames: string[]): boolean {
  const references = listColumnReferences(node);
  return (
    listNodes(node).some(isCallOnColumnPattern) ||
    columnNames.some(name => references.includes(name.toLowerCase()))
  );
}

/** Returns undefined unless `select` refers to mixed amounts of `table`. */
export async function findUnitTable(
  connection: DuckDBConnection,
  select: SyntaxNode,
  { name: tableName, columns }: QueryTable,
): Promise<UnitTable | undefined> {
  const unitNames = columns
    .filter(({ role }) => role === 'unit')
    .map(({ name }) => name);
  const amountNames = columns.filter(isMixedAmount).map(({ name }) => name);
  if (unitNames.length === 0 || !refersToColumn(select, amountNames)) {
    return undefined;
  }
  const selectUnits = `SELECT DISTINCT ${unitNames.map(quotedIdentifier).join(', ')}`;
  const fullScan = `FROM ${quotedIdentifier(tableName)}`;
  const readUnitRows = async (scan: string): Promise<UnitTable['unitRows']> => {
    const reader = await connection.runAndReadAll(
      `${selectUnits} FROM (${scan}) ORDER BY ALL`,
    );
    return reader
      .getRows()
      .map(row => row.map(unit => unit?.toString() ?? null));
  };
  const filteredScan = await formatFilteredScan(connection, select, tableName);
  const unitRows = await readUnitRows(filteredScan ?? fullScan).catch(() =>
    readUnitRows(fullScan),
  );
  return { tableName, amountNames, unitNames, unitRows };
}

/** If `select` reads only one unit and does not convert it, sets it on those of `columns` that are certain to be amounts. */
export function applySingleUnit(
  select: SyntaxNode,
  columns: TableColumn[],
  unitTable: UnitTable | undefined,
): TableColumn[] {
  const [unit, ...otherUnits] = new Set(unitTable?.unitRows.flat());
  if (
    !unitTable ||
    !unit ||
    otherUnits.length > 0 ||
    isConversion(select, unitTable)
  ) {
    return columns;
  }
  const hasUnit = ({ name }: TableColumn): boolean =>
    isAmountHeader(name) || unitTable.unitNames.includes(`${name} unit`);
  return columns.map(column =>
    isMixedAmount(column) && hasUnit(column) ? { ...column, unit } : column,
  );
}

/** True if `expression` multiplies or divides an amount by an exchange rate, or by a constant chosen by unit. */
export function isConversion(
  expression: SyntaxNode,
  { amountNames, unitNames }: UnitTable,
): boolean {
  const isRateName = (name: string): boolean => EXCHANGE_RATE_HEADER.test(name);
  const hasExchangeRate = (product: SyntaxNode): boolean =>
    listColumnReferences(product).some(isRateName) &&
    refersToColumn(
      product,
      amountNames.filter(name => !isRateName(name)),
    );
  const hasUnitFactor = (product: SyntaxNode): boolean =>
    refersToColumn(expression, unitNames) &&
    listNodes(product).some(node => node.class === 'CONSTANT');
  return listNodes(expression)
    .filter(node => node.function_name === '*' || node.function_name === '/')
    .some(product => hasExchangeRate(product) || hasUnitFactor(product));
}

/** Returns the ORDER BY expressions of `select`, with positions, aliases and ALL resolved. */
function listSortKeys(select: SyntaxNode): SyntaxNode[] {
  const items = select.select_list ?? [];
  const orders = (select.modifiers ?? []).flatMap(
    modifier => modifier.orders ?? [],
  );
  return orders.flatMap<SyntaxNode>(({ expression }) => {
    if (expression.class === 'STAR') {
      return items;
    }
    if (expression.class === 'CONSTANT') {
      return items[Number(expression.literal?.text) - 1] ?? [];
    }
    const aliasedNodes = listNodes(select).filter(
      ({ alias }) => alias && refersToColumn(expression, [alias]),
    );
    return [expression, ...aliasedNodes];
  });
}

/** True if `select` may aggregate or rank amounts without converting them. */
export async function combinesAmounts(
  connection: DuckDBConnection,
  select: SyntaxNode,
  unitTable: UnitTable,
): Promise<boolean> {
  const reader = await connection.runAndReadAll(
    `SELECT function_name FROM duckdb_functions()
     WHERE function_type = 'aggregate' AND function_name NOT LIKE 'count%'`,
  );
  const aggregateNames = new Set<unknown>(reader.getRows().flat());
  const aggregates = listNodes(select).filter(
    node => aggregateNames.has(node.function_name) || node.class === 'WINDOW',
  );
  const amountSortKeys = listNodes(select)
    .flatMap(listSortKeys)
    .filter(key => refersToColumn(key, unitTable.amountNames));
  return [...aggregates, ...amountSortKeys].some(
    node => !isConversion(node, unitTable),
  );
}

/** Returns SQL that runs `subquery` on the rows of each unit separately, and labels its rows with their unit. */
export function partitionByUnit(
  select: SyntaxNode,
  subquery: string,
  { tableName, unitNames, unitRows }: UnitTable,
): string {
  if (unitRows.length > MAX_PARTITIONS) {
    throw new Error(
      `The query reads more than ${MAX_PARTITIONS} units. Filter by ${unitNames.join(', ')}.`,
    );
  }
  const table = quotedIdentifier(tableName);
  const selectedColumns =
    select.select_list?.filter(item => item.class === 'COLUMN_REF') ?? [];
  const selectsAllColumns =
    select.from_table?.table_name?.toLowerCase() === tableName &&
    select.select_list?.some(item => item.class === 'STAR');
  const partitions = unitRows.map(unitRow => {
    const units = unitNames.map((name, index) => ({
      column: quotedIdentifier(name),
      literal: unitRow[index] ? quotedString(unitRow[index]) : 'NULL',
      isSelected:
        selectsAllColumns ||
        selectedColumns.some(item => refersToColumn(item, [name])),
    }));
    const conditions = units.map(
      ({ column, literal }) => `${column} IS NOT DISTINCT FROM ${literal}`,
    );
    const labels = units
      .filter(({ isSelected }) => !isSelected)
      .map(({ column, literal }) => `${literal} AS ${column}`);
    // The common table expression shadows the table.
    return `(WITH ${table} AS (FROM main.${table} WHERE ${conditions.join(' AND ')})
      SELECT ${['*', ...labels].join(', ')} FROM (${subquery}))`;
  });
  return partitions.join(' UNION ALL ');
}
