import { formatCell, iterateRows, type Grid, type Row } from './grid';
import type { Header } from './header';
import { isTypedTableHeader } from './headerDetection';
import { selectCellParsers } from './cellParsers';
import { TableProfile, type ParsedRow } from './tableProfile';
import { TableScanner, type RowLayout } from './tableScanner';

export interface TableScan extends RowLayout {
  grid: Grid;
  header: Header;
  profile: TableProfile;
  /** The grid index after the table's last row. */
  endIndex: number;
}

/** Profiles the data rows below `header`, up to the next table, the end of `grid` or `maxEndIndex`. */
export function scanTable(
  grid: Grid,
  header: Header,
  maxEndIndex: number,
): TableScan {
  const rows = scanRows(grid, header, maxEndIndex);
  let result = rows.next();
  while (!result.done) {
    result = rows.next();
  }
  return result.value;
}

/** Like `scanTable`, and yields each data row as soon as it is classified. */
export function* scanRows(
  grid: Grid,
  header: Header,
  maxEndIndex = Infinity,
): Generator<ParsedRow, TableScan> {
  const profile = new TableProfile(selectCellParsers(grid, header));
  const scanner = new TableScanner(header, profile, grid.sumFormulaIndexes);
  let endIndex = header.dataStartIndex;
  for (const row of iterateRows(grid, header.dataStartIndex, maxEndIndex)) {
    const followsBlankRow = row.index > endIndex;
    const canStartTable =
      endIndex > header.dataStartIndex &&
      (followsBlankRow ||
        scanner.hasPendingTitle ||
        row.filledCount > profile.columns.length);
    if (header.row && hasSameLabels(row, header.row)) {
      scanner.excludeRow(row, 'header');
    } else if (canStartTable && isTypedTableHeader(grid, row)) {
      break;
    } else {
      scanner.addRow(profile.parseRow(row, followsBlankRow));
    }
    endIndex = row.index + 1;
    for (let dataRow; (dataRow = scanner.dataRowQueue.shift());) {
      yield dataRow;
    }
  }
  const layout = scanner.finishScan();
  yield* scanner.dataRowQueue;
  return { grid, header, profile, endIndex, ...layout };
}

/** Parses the rows of a finished scan again. In a table with sections, each row gets its section's heading as an extra last cell. */
export function* iterateDataRows({
  grid,
  header,
  profile,
  endIndex,
  excludedIndexes,
  sectionHeadings,
}: TableScan): Generator<ParsedRow> {
  let heading: string | undefined;
  for (const row of iterateRows(grid, header.dataStartIndex, endIndex)) {
    if (excludedIndexes.has(row.index)) {
      heading = sectionHeadings.get(row.index) ?? heading;
      continue;
    }
    if (heading) {
      row.cells[profile.columns.length] = heading;
    }
    yield profile.parseRow(row, false);
  }
}

function hasSameLabels(row: Row, headerRow: Row): boolean {
  return (
    row.filledCount > 1 &&
    row.filledCount === headerRow.filledCount &&
    row.cells.every(
      (cell, index) => formatCell(cell) === formatCell(headerRow.cells[index]),
    )
  );
}
