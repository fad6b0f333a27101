import type { Cell } from '@binnacle/protocol';
import type { QueryResult } from '../../analysis/query';
import type { Formatter } from './formatter';
import { splitColumns } from './resultChart';

const MAX_DESCRIBED_ROWS = 4;
const MAX_DESCRIBED_COLUMNS = 8;

/** Names the rows with the highest and lowest first measure. A truncated result has no known extremes. */
export function describeExtremes(
  result: QueryResult,
  { getLabel, formatCell }: Formatter,
): string[] {
  const {
    labels,
    measures: [measure],
  } = splitColumns(result);
  if (
    !measure ||
    labels.length === 0 ||
    result.rows.length < result.totalRowCount
  ) {
    return [];
  }
  const [highest, ...otherRows] = result.rows
    .filter(row => row[measure.index] !== null)
    .sort((a, b) => Number(b[measure.index]) - Number(a[measure.index]));
  const lowest = otherRows.at(-1);
  if (!highest || !lowest) {
    return [];
  }
  const describeRow = (row: Cell[]): Record<string, string> => ({
    label: labels
      .slice(0, 2)
      .map(column => formatCell(row[column.index], column))
      .join(', '),
    value: formatCell(row[measure.index], measure),
  });
  // The last row of a "top 5" is not the lowest in the table.
  return Object.entries({ highest, lowest })
    .filter(([, row]) => !result.hasLimit || row === result.rows[0])
    .map(([key, row]) =>
      getLabel(key as 'highest' | 'lowest', describeRow(row)),
    );
}

export function describeRows(
  result: QueryResult,
  { formatCell }: Formatter,
): string[] {
  const hasSeveralMeasures = splitColumns(result).measures.length > 1;
  return result.rows.slice(0, MAX_DESCRIBED_ROWS).map(row =>
    result.columns
      .slice(0, MAX_DESCRIBED_COLUMNS)
      .map((column, index) => {
        const text = formatCell(row[index], column);
        return hasSeveralMeasures && column.type === 'number'
          ? `${column.name} ${text}`
          : text;
      })
      .join(', '),
  );
}
