import type { DuckDBConnection } from '@duckdb/node-api';
import { sum } from 'simple-statistics';
import type { Observation } from '../forecast/timeSeries';
import { withCachedDatabase } from './cachedDatabase';
import { inferResultUnits } from './columnUnits';
import { isConversion } from './mixedUnits';
import type { QueryFailure, QueryProvenance, QueryScope } from './query';
import { withValidQuery, type ValidQuery } from './validateQuery';

interface SeriesRequest extends QueryScope {
  /** Selects the period columns, if any, followed by the value. */
  sql: string;
  /** Tables whose rows stay separate and in order, so that month names can span years. */
  sequentialTables: string[];
}

export interface SeriesResult extends QueryProvenance {
  observations: Observation[];
  /** Rows whose value is NULL. */
  emptyRowCount: number;
  valueName: string;
  unit?: string;
}

const MAX_OBSERVATIONS = 100_000;

async function readSeries(
  connection: DuckDBConnection,
  { select, subquery, sourceColumns, mixedTables, provenance }: ValidQuery,
  sequentialTables: string[],
): Promise<SeriesResult | QueryFailure> {
  const mixedTable = mixedTables.find(
    table => !select.select_list?.some(item => isConversion(item, table)),
  );
  if (mixedTable) {
    const mixedUnits = [...new Set(mixedTable.unitRows.flat())].filter(
      unit => unit !== null,
    );
    return {
      sql: provenance.sql,
      error: `The series mixes units (${mixedUnits.join(', ')}). Filter by one value of ${mixedTable.unitNames.join(', ')}.`,
      mixedUnits,
    };
  }
  const schema = await connection.run(`FROM (${subquery}) LIMIT 0`);
  const names = schema.columnNames();
  const periodColumns = schema
    .columnTypes()
    .slice(0, -1)
    .map((type, index) => {
      const alias = `period_${index}`;
      const isTimestamp = String(type).startsWith('TIMESTAMP');
      return {
        alias,
        expression: isTimestamp
          ? `date_trunc('hour', ${alias}::TIMESTAMP)`
          : alias,
      };
    });
  const keepsRows = provenance.tableNames.every(name =>
    sequentialTables.includes(name),
  );
  const aliases = [...periodColumns.map(({ alias }) => alias), 'value'];
  const labelParts =
    periodColumns.map(({ expression }) => expression).join(', ') || 'row_index';
  const reader = await connection.runAndReadAll(`
    SELECT concat_ws(' ', ${labelParts}), fsum(value::DOUBLE), count(value), count(*) - count(value)
    FROM (SELECT *, row_number() OVER () AS row_index FROM (${subquery}) series(${aliases.join(', ')}))
    WHERE value IS NULL OR isfinite(value::DOUBLE)
    GROUP BY ${labelParts}${keepsRows ? ', row_index' : ''}
    ORDER BY min(row_index)
    LIMIT ${MAX_OBSERVATIONS + 1}`);
  const rows = reader.getRows();
  if (rows.length > MAX_OBSERVATIONS) {
    throw new Error(
      `The series has more than ${MAX_OBSERVATIONS} periods. Select a date column, truncated to days.`,
    );
  }
  return {
    ...provenance,
    observations: rows
      .map(([label, total, count]) => ({
        label: String(label),
        sum: Number(total),
        count: Number(count),
      }))
      .filter(({ count }) => count > 0),
    emptyRowCount: sum(rows.map(([, , , emptyCount]) => Number(emptyCount))),
    valueName: names.at(-1) ?? '',
    unit: inferResultUnits(select, sourceColumns, names).at(-1),
  };
}

/** Runs `request.sql` over the whole tables, and totals its rows by period label. */
export function runSeriesQuery(
  request: SeriesRequest,
): Promise<SeriesResult | QueryFailure> {
  return withCachedDatabase(request.tables, connection =>
    withValidQuery(connection, request.sql, request, query =>
      readSeries(connection, query, request.sequentialTables),
    ),
  );
}
