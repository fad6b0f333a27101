import { quotedIdentifier, type DuckDBConnection } from '@duckdb/node-api';
import { anyOf, LETTER } from '../evidence/text/words';
import type { TableColumn } from '../formats/fileContent';
import { withCachedDatabase } from './cachedDatabase';
import type { QueryTable } from './query';

export interface ColumnProfile extends TableColumn {
  nullCount: number;
  /** Null for text columns and for columns without values. */
  minimum: string | null;
  maximum: string | null;
  /** For text columns only. */
  distinctCount: number;
  /** The most frequent values of a text column. */
  frequentValues: string[];
  /** The values of a text column that occur in the question. */
  mentionedValues: string[];
}

interface ProfileRequest {
  tables: QueryTable[];
  question: string;
}

type ColumnStatistics = Partial<Omit<ColumnProfile, keyof TableColumn>>;

const MAX_VALUES = 12;

function buildRangeStatistics({ name, type }: TableColumn): string {
  const column = quotedIdentifier(name);
  const range =
    type === 'text'
      ? ''
      : `, minimum: min(${column})::VARCHAR, maximum: max(${column})::VARCHAR`;
  return `to_json({nullCount: count(*) - count(${column})${range}})`;
}

/** Groups first, so that the string work is done once for each distinct value. */
async function queryTextStatistics(
  connection: DuckDBConnection,
  tableName: string,
  columnName: string,
  question: string,
): Promise<ColumnStatistics> {
  const reader = await connection.runAndReadAll(
    `SELECT to_json({
       distinctCount: count(*),
       frequentValues: arg_min(value, (-row_count, first_row), ${MAX_VALUES}),
       mentionedValues: list(value) FILTER (contains(lower($question), lower(value)))
     })
     FROM (
       SELECT ${quotedIdentifier(columnName)}, count(*), min(rowid)
       FROM ${quotedIdentifier(tableName)} GROUP BY 1
     ) counts(value, row_count, first_row)
     WHERE value IS NOT NULL`,
    { question },
  );
  return JSON.parse(String(reader.value(0, 0)));
}

async function profileTable(
  connection: DuckDBConnection,
  table: QueryTable,
  question: string,
): Promise<ColumnProfile[]> {
  const ranges = await connection.runAndReadAll(
    `SELECT ${table.columns.map(buildRangeStatistics).join(', ')} FROM ${quotedIdentifier(table.name)}`,
  );
  const isWholeWord = (value: string): boolean =>
    new RegExp(
      `(?<!${LETTER}|[\\d'’])${anyOf([value])}s?(?!${LETTER}|\\d)`,
      'iu',
    ).test(question);

  const profiles: ColumnProfile[] = [];
  for (const [index, column] of table.columns.entries()) {
    const statistics: ColumnStatistics = {
      ...JSON.parse(String(ranges.value(index, 0))),
      ...(column.type === 'text' &&
        (await queryTextStatistics(
          connection,
          table.name,
          column.name,
          question,
        ))),
    };
    profiles.push({
      ...column,
      nullCount: statistics.nullCount ?? 0,
      minimum: statistics.minimum?.replace(/\.0$/, '') ?? null,
      maximum: statistics.maximum?.replace(/\.0$/, '') ?? null,
      distinctCount: statistics.distinctCount ?? 0,
      frequentValues: statistics.frequentValues ?? [],
      mentionedValues: (statistics.mentionedValues ?? [])
        .filter(isWholeWord)
        .sort()
        .slice(0, MAX_VALUES),
    });
  }
  return profiles;
}

/** Computes, over all rows, the column statistics that a query's author needs. */
export function profileTables({
  tables,
  question,
}: ProfileRequest): Promise<ColumnProfile[][]> {
  return withCachedDatabase(tables, async connection => {
    const profiles: ColumnProfile[][] = [];
    for (const table of tables) {
      profiles.push(await profileTable(connection, table, question));
    }
    return profiles;
  });
}
