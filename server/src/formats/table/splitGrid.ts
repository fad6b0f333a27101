import type { ColumnProfile } from './columnProfile';
import type { Grid } from './grid';
import type { TableScan } from './scanTable';

/** Returns two grids if the scanned rows are two tables side by side, such as income and expenses. */
export function splitGrid(scan: TableScan): Grid[] | undefined {
  const { grid, header, profile, endIndex } = scan;
  const gapIndex = profile.columns.findIndex((_, index) =>
    isGapBetweenTables(scan, index),
  );
  if (!header.row || gapIndex < 0) {
    return undefined;
  }
  const startIndex = header.row.index;
  const sliceColumns = (start: number, end?: number): Grid => ({
    at(rowIndex) {
      if (rowIndex >= endIndex) {
        return undefined;
      }
      // Blank rows above the header keep the row numbers of the file.
      return rowIndex < startIndex ? [] : grid.at(rowIndex)?.slice(start, end);
    },
  });
  return [sliceColumns(0, gapIndex), sliceColumns(gapIndex + 1)];
}

/** Unlike the sides of a spacer column within one table, two tables share a label and end independently. */
function isGapBetweenTables(scan: TableScan, index: number): boolean {
  const { labels } = scan.header;
  const { columns } = scan.profile;
  if (labels[index] || !labels[index + 1] || columns[index]?.filledCount) {
    return false;
  }
  const left = columns.slice(0, index);
  const right = columns.slice(index + 1);
  const leftLabels = new Set(labels.slice(0, index).filter(Boolean));
  return (
    [left, right].every(hasKeyAndNumber) &&
    (countRows(left) !== countRows(right) ||
      hasExcludedCell(scan, index + 1)) &&
    labels.slice(index + 1).some(label => leftLabels.has(label))
  );
}

function hasExcludedCell(
  { grid, excludedIndexes }: TableScan,
  columnIndex: number,
): boolean {
  return [...excludedIndexes].some(
    rowIndex => grid.at(rowIndex)?.[columnIndex],
  );
}

function hasKeyAndNumber(columns: ColumnProfile[]): boolean {
  const kinds = columns
    .filter(column => column.filledCount > 0)
    .map(column => column.majorityKind);
  return kinds[0] !== 'number' && kinds.includes('number');
}

function countRows(columns: ColumnProfile[]): number {
  return Math.max(...columns.map(column => column.filledCount));
}
