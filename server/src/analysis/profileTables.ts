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
  /** An estimate, for text columns only. */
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

const MAX_VALUES = 12;

function buildStatistics({ name, type }: TableColumn): string {
  const column = quotedIdentifier(name);
  const statistics =
    type === 'text'
      ? `distinctCount: approx_count_distinct(${column}),
         frequentValues: approx_top_k(${column}, ${MAX_VALUES}),
         mentionedValues: list(DISTINCT ${column}) FILTER (contains(lower($question), lower(${column})))`
      : `minimum: min(${column})::VARCHAR, maximum: max(${column})::VARCHAR`;
  return `to_json({nullCount: count(*) - count(${column}), ${statistics}})`;
}

async function profileTable(
  connection: DuckDBConnection,
  table: QueryTable,
  question: string,
): Promise<ColumnProfile[]> {
  const hasText = table.columns.some(({ type }) => type === 'text');
  const reader = await connection.runAndReadAll(
    `SELECT ${table.columns.map(buildStatistics).join(', ')} FROM ${quotedIdentifier(table.name)}`,
    hasText ? { question } : undefined,
  );
  const isWholeWord = (value: string): boolean =>
    new RegExp(
      `(?<!${LETTER}|[\\d'’])${anyOf([value])}s?(?!${LETTER}|\\d)`,
      'iu',
    ).test(question);

  return table.columns.map((column, index) => {
    const statistics: Partial<ColumnProfile> = JSON.parse(
      String(reader.value(index, 0)),
    );
    return {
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
    };
  });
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
