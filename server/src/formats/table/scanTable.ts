import { formatCell, iterateRows, type Grid, type Row } from './grid';
import type { Header } from './header';
import { isTypedTableHeader } from './headerDetection';
import { selectCellParsers } from './cellParsers';
import { TableProfile } from './tableProfile';
import { TableScanner, type RowLayout } from './tableScanner';

export interface TableScan extends RowLayout {
  grid: Grid;
  header: Header;
  profile: TableProfile;
  /** The grid index after the table's last row. */
  endIndex: number;
}

/** The first pass: profiles the data rows below `header`, up to the next table or the end of `grid`. */
export function scanTable(grid: Grid, header: Header): TableScan {
  const profile = new TableProfile(selectCellParsers(grid, header));
  const scanner = new TableScanner(header, profile, grid.sumFormulaIndexes);
  let endIndex = header.dataStartIndex;
  for (const row of iterateRows(grid, header.dataStartIndex)) {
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
  }
  return { grid, header, profile, endIndex, ...scanner.finishScan() };
}

/** In a table with sections, each row gets its section's heading as an extra last cell. */
export function* iterateDataRows({
  grid,
  header,
  profile,
  endIndex,
  excludedIndexes,
  sectionHeadings,
}: TableScan): Generator<Row> {
  let heading: string | undefined;
  for (const row of iterateRows(grid, header.dataStartIndex, endIndex)) {
    if (excludedIndexes.has(row.index)) {
      heading = sectionHeadings.get(row.index) ?? heading;
      continue;
    }
    if (heading) {
      row.cells[profile.columns.length] = heading;
    }
    yield row;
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
