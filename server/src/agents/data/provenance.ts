import type { Citation, Detail } from '@binnacle/protocol';
import {
  extractNumbers,
  listLabelNumbers,
} from '../../analysis/extractNumbers';
import type { QueryProvenance } from '../../analysis/query';
import {
  getDisplayName,
  getSheetName,
  type Dataset,
  type DatasetTable,
} from './dataset';
import type { Formatter } from './formatter';

/** What the conversion of query results to tiles depends on. */
export interface RenderContext {
  dataset: Dataset;
  formatter: Formatter;
  language: string;
  truncatedColumnCount?: number;
}

/** The user-facing account of where a result came from. */
export interface SourceDescription {
  name: string;
  /** Such as "12 of 36 rows in readings.csv". */
  caption: string;
  method: Detail[];
  /** What was assumed or excluded while reading the data. */
  notes: string[];
  citations: Citation[];
  rowCount: number;
}

export function describeSource(
  { sql, tableNames, matchedRowCount }: QueryProvenance,
  { dataset, formatter, truncatedColumnCount }: RenderContext,
): SourceDescription {
  const { getLabel, formatNumber, formatRowCount, formatList } = formatter;
  const tables = dataset.tables.filter(({ name }) => tableNames.includes(name));

  function describeRows({ summary: { rowCount } }: DatasetTable): string {
    const rows = formatRowCount(rowCount);
    return matchedRowCount === undefined || matchedRowCount === rowCount
      ? rows
      : getLabel('matchedRows', { count: formatNumber(matchedRowCount), rows });
  }

  const origins = tables.flatMap(table => [
    { label: getLabel('file'), value: table.fileName ?? '' },
    {
      label: getLabel(table.fileName ? 'sheet' : 'source'),
      value: getSheetName(table) ?? '',
    },
    { label: getLabel('rowsUsed'), value: describeRows(table) },
  ]);
  const notes = tables.flatMap(({ summary }) => summary.notes);
  if (dataset.omittedTables.length > 0) {
    notes.push(
      getLabel('omittedTables', { names: formatList(dataset.omittedTables) }),
    );
  }
  if (truncatedColumnCount !== undefined) {
    notes.push(getLabel('omittedColumns', { count: truncatedColumnCount }));
  }
  return {
    name: formatList(tables.map(getDisplayName)),
    caption: formatList(
      tables.map(table =>
        getLabel('rowsInSource', {
          rows: describeRows(table),
          source: getDisplayName(table),
        }),
      ),
    ),
    method: [
      ...origins.filter(({ value }) => value),
      { label: getLabel('query'), value: sql },
    ],
    notes,
    citations: tables.flatMap(({ citations }) => citations),
    rowCount: tables.reduce(
      (total, { summary }) => total + summary.rowCount,
      0,
    ),
  };
}

/** Whether each number in the model's `text` comes from the user, a header or `filterNumbers`. */
export function hasOnlyKnownNumbers(
  text: string,
  filterNumbers: number[],
  { dataset, language }: RenderContext,
): boolean {
  const knownNumbers = listLabelNumbers(dataset, filterNumbers);
  return extractNumbers(text, language).every(number =>
    knownNumbers.includes(number),
  );
}
