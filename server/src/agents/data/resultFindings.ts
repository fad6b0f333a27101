import type { Cell } from '@binnacle/protocol';
import type { QueryResult } from '../../analysis/query';
import type { Formatter } from './formatter';
import { splitColumns } from './resultChart';

const MAX_DESCRIBED_ROWS = 4;
const MAX_DESCRIBED_COLUMNS = 8;

type Extreme = { label: string; value: string };

/** Finds the rows with the highest and lowest first measure, unless tied. A truncated result, or one in several units, has none. */
function findExtremes(
  result: QueryResult,
  { formatCell }: Formatter,
): { highest?: Extreme; lowest?: Extreme } {
  const {
    labels,
    measures: [measure],
  } = splitColumns(result);
  if (
    !measure ||
    result.isPerUnit ||
    labels.length === 0 ||
    result.rows.length < result.totalRowCount
  ) {
    return {};
  }
  const [highest, ...otherRows] = result.rows
    .filter(row => row[measure.index] !== null)
    .sort((a, b) => Number(b[measure.index]) - Number(a[measure.index]));
  const lowest = otherRows.at(-1);
  if (!highest || !lowest) {
    return {};
  }
  const describeRow = (row: Cell[]): Extreme => ({
    label: labels
      .slice(0, 2)
      .map(column => formatCell(row[column.index], column))
      .join(', '),
    value: formatCell(row[measure.index], measure),
  });
  const isTied = (row: Cell[]): boolean =>
    result.rows.some(
      other => other !== row && other[measure.index] === row[measure.index],
    );
  // The last row of a "top 5" is not the lowest in the table.
  const isExtreme = (row: Cell[]): boolean =>
    (!result.hasLimit || row === result.rows[0]) && !isTied(row);
  return {
    highest: isExtreme(highest) ? describeRow(highest) : undefined,
    lowest: isExtreme(lowest) ? describeRow(lowest) : undefined,
  };
}

export function describeExtremes(
  result: QueryResult,
  formatter: Formatter,
): string[] {
  const { highest, lowest } = findExtremes(result, formatter);
  return [
    ...(highest ? [formatter.getLabel('highest', highest)] : []),
    ...(lowest ? [formatter.getLabel('lowest', lowest)] : []),
  ];
}

/** Summarizes a grouped result in one sentence: its extremes, or its few totals in different units. */
export function describeResult(
  result: QueryResult,
  formatter: Formatter,
): string | undefined {
  const { isPerUnit, rows } = result;
  const { labels, measures } = splitColumns(result);
  if (
    isPerUnit &&
    labels.length === 1 &&
    measures.length === 1 &&
    rows.length <= MAX_DESCRIBED_ROWS
  ) {
    // "EUR: 3" rather than "3 EUR", because the measure may be a count.
    const entries = rows.map(row =>
      [...labels, ...measures]
        .map(column => formatter.formatCell(row[column.index], column))
        .join(': '),
    );
    return `${entries.join('; ')}.`;
  }
  const { highest, lowest } = findExtremes(result, formatter);
  if (highest && lowest) {
    return formatter.getLabel(
      highest.value === lowest.value ? 'equalSentence' : 'rangeSentence',
      {
        highestLabel: highest.label,
        highestValue: highest.value,
        lowestLabel: lowest.label,
        lowestValue: lowest.value,
      },
    );
  }
  const extreme = highest ?? lowest;
  return (
    extreme &&
    formatter.getLabel(highest ? 'highestSentence' : 'lowestSentence', extreme)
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
