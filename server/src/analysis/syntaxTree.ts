import type { DuckDBConnection } from '@duckdb/node-api';

/** The fields of DuckDB's `json_serialize_sql` output that are inspected here. */
export interface SyntaxNode {
  type?: string;
  class?: string;
  alias?: string;
  literal?: { kind: string; text?: string };
  function_name?: string;
  arguments?: { expression: SyntaxNode }[];
  column_names?: string[];
  schema_name?: string;
  table_name?: string;
  select_list?: SyntaxNode[];
  from_table?: SyntaxNode;
  where_clause?: SyntaxNode | null;
  modifiers?: { orders?: { expression: SyntaxNode }[] }[];
  cte_map?: { map: { key: string }[] };
  [field: string]: unknown;
}

interface ParseResult {
  error_type?: string;
  error_message?: string;
  statements?: { node: SyntaxNode }[];
}

async function callTextFunction(
  connection: DuckDBConnection,
  call: string,
  argument: string,
): Promise<string> {
  const reader = await connection.runAndReadAll(`SELECT ${call}`, [argument]);
  return String(reader.value(0, 0));
}

/** Parses `sql` without running it. Throws unless it is exactly one SELECT statement. */
export async function parseSelect(
  connection: DuckDBConnection,
  sql: string,
): Promise<SyntaxNode> {
  const json = await callTextFunction(
    connection,
    'json_serialize_sql($1::VARCHAR)',
    sql,
  );
  // Source locations are 64-bit integers, which do not survive a JSON round trip.
  const parsed: ParseResult = JSON.parse(json, (key, value) =>
    key.startsWith('query_location') ? undefined : value,
  );
  if (parsed.error_type === 'parser') {
    throw new Error(`Parser Error: ${parsed.error_message}`);
  }
  const [statement, ...otherStatements] = parsed.statements ?? [];
  if (!statement || otherStatements.length > 0) {
    throw new Error('The query must be exactly one SELECT statement.');
  }
  return statement.node;
}

export function formatSelect(
  connection: DuckDBConnection,
  node: SyntaxNode,
): Promise<string> {
  const json = JSON.stringify({ error: false, statements: [{ node }] });
  return callTextFunction(connection, 'json_deserialize_sql($1::JSON)', json);
}

/**
 * Returns a query for the rows of `tableName` that pass the WHERE clause of its scan, unless
 * `select` joins the table or scans it twice. That query fails if the clause refers to a select alias.
 */
export async function formatFilteredScan(
  connection: DuckDBConnection,
  select: SyntaxNode,
  tableName: string,
): Promise<string | undefined> {
  const nodes = listNodes(select);
  const [table, ...otherReferences] = nodes.filter(
    node => node.table_name?.toLowerCase() === tableName,
  );
  const scan = table && nodes.find(node => node.from_table === table);
  if (!scan || otherReferences.length > 0) {
    return undefined;
  }
  return formatSelect(connection, {
    ...(await parseSelect(connection, 'SELECT *')),
    from_table: table,
    where_clause: scan.where_clause,
  });
}

export function getChildEntries(
  node: SyntaxNode,
): [field: string, child: SyntaxNode][] {
  return Object.entries(node).flatMap(([field, value]) =>
    [value]
      .flat(2)
      .filter(child => typeof child === 'object' && child !== null)
      .map((child): [string, SyntaxNode] => [field, child as SyntaxNode]),
  );
}

/** `node` and all its descendants, parents first. */
export function listNodes(node: SyntaxNode): SyntaxNode[] {
  return [
    node,
    ...getChildEntries(node).flatMap(([, child]) => listNodes(child)),
  ];
}

export function getArguments(node: SyntaxNode): SyntaxNode[] {
  return (node.arguments ?? []).map(({ expression }) => expression);
}
