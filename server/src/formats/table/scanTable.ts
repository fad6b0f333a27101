import { formatCell, iterateRows, type Grid, type Row } from './grid';
import type { Header } from './header';
import { isTypedTableHeader } from './headerDetection';
import { selectCellParsers } from './cellParsers';
import { Occurrences } from './occurrences';
import { RowClassifier, type RowRole } from './rowClassifier';
import { TableProfile, type ParsedRow } from './tableProfile';
import { hasExactTotalLabel, hasTotalLabel } from './totalRows';

export interface TableScan {
  header: Header;
  profile: TableProfile;
  /** The grid index after the table's last row. */
  endIndex: number;
  excludedIndexes: Set<number>;
  notes: string[];
}

const MAX_FOOTER_ROWS = 50;

/** The first pass: profiles the data rows below `header`, up to the next table or the end of `grid`. */
export function scanTable(grid: Grid, header: Header): TableScan {
  const profile = new TableProfile(selectCellParsers(grid, header));
  const scanner = new TableScanner(header, profile);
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
  return { header, profile, endIndex, ...scanner.finishScan() };
}

export function* iterateDataRows(
  grid: Grid,
  { header, endIndex, excludedIndexes }: TableScan,
): Generator<Row> {
  for (const row of iterateRows(grid, header.dataStartIndex, endIndex)) {
    if (!excludedIndexes.has(row.index)) {
      yield row;
    }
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

class TableScanner {
  private readonly classifier: RowClassifier;
  private readonly excludedIndexes = new Set<number>();
  private readonly excluded = {
    total: new Occurrences(),
    note: new Occurrences(),
    header: new Occurrences(),
  };
  private readonly unverifiedTotals = new Occurrences();
  private readonly overlongRows = new Occurrences();
  /** Rows whose role depends on whether more data follows them. */
  private pendingRows: ParsedRow[] = [];
  private leadingTotal: ParsedRow | undefined;

  constructor(
    private readonly header: Header,
    private readonly profile: TableProfile,
  ) {
    this.classifier = new RowClassifier(profile);
  }

  get hasPendingTitle(): boolean {
    return (
      this.pendingRows.at(-1)?.filledCount === 1 &&
      this.pendingRows.some(row => row.followsBlankRow)
    );
  }

  addRow(row: ParsedRow): void {
    if (this.classifier.isPlainData(row)) {
      this.flushPendingRows();
      this.addDataRow(row);
    } else if (
      this.profile.rowCount === 0 &&
      !this.leadingTotal &&
      hasTotalLabel(row)
    ) {
      this.leadingTotal = row;
    } else if (this.profile.rowCount === 0) {
      this.addDataRow(row);
    } else {
      if (this.pendingRows.length === MAX_FOOTER_ROWS) {
        this.flushPendingRows();
      }
      this.pendingRows.push(row);
    }
  }

  excludeRow(row: Row, reason: keyof typeof this.excluded): void {
    this.excludedIndexes.add(row.index);
    this.excluded[reason].addRow(row);
  }

  finishScan(): Pick<TableScan, 'excludedIndexes' | 'notes'> {
    for (const row of this.pendingRows) {
      this.applyRole(row, this.classifier.classifyRow(row, this.pendingRows));
    }
    if (this.leadingTotal) {
      this.applyRole(
        this.leadingTotal,
        this.classifier.classifyLeadingTotal(this.leadingTotal),
      );
    }
    return {
      excludedIndexes: this.excludedIndexes,
      notes: [
        ...this.excluded.total.createNotes('Kept out of sums, as totals'),
        ...this.excluded.note.createNotes('Not counted, as notes or headings'),
        ...this.excluded.header.createNotes(
          'Not counted, as repeats of the header',
        ),
        ...this.unverifiedTotals.createNotes(
          'Counted as data, because the other rows don’t add up to them',
        ),
        ...this.overlongRows.createNotes(
          'These rows have more cells than the header, so values may be in the wrong column',
        ),
      ],
    };
  }

  private flushPendingRows(): void {
    for (const row of this.pendingRows) {
      this.applyRole(row, this.classifier.classifyRow(row));
    }
    this.pendingRows = [];
  }

  private applyRole(row: ParsedRow, role: RowRole): void {
    if (role !== 'data') {
      this.excludeRow(row, role);
      return;
    }
    this.addDataRow(row);
    if (hasExactTotalLabel(row)) {
      this.unverifiedTotals.addRow(row);
    }
  }

  private addDataRow(row: ParsedRow): void {
    this.profile.addRow(row);
    if (
      this.header.row &&
      row.cells.findLastIndex(cell => cell !== '') >= this.header.labels.length
    ) {
      this.overlongRows.addRow(row);
    }
  }
}
