import type { Row } from './grid';
import type { Header } from './header';
import { Occurrences } from './occurrences';
import { getHeadingText, RowClassifier, type RowRole } from './rowClassifier';
import type { ParsedRow, TableProfile } from './tableProfile';
import { findTotalLabel } from './totalLabels';

export interface RowLayout {
  excludedIndexes: Set<number>;
  /** By grid index. Empty unless headings divide all data rows into sections. */
  sectionHeadings: Map<number, string>;
  /** False if a data row was classified after a row below it. */
  isInGridOrder: boolean;
  notes: string[];
}

const MAX_FOOTER_ROWS = 50;

/** Adds a table's data rows to `profile`, and records why each other row was excluded. */
export class TableScanner {
  /** The rows that were classified as data. The caller removes them. */
  readonly dataRowQueue: ParsedRow[] = [];
  private readonly classifier: RowClassifier;
  private readonly excludedIndexes = new Set<number>();
  private readonly excluded = {
    total: new Occurrences(),
    note: new Occurrences(),
    header: new Occurrences(),
  };
  private readonly unverifiedTotals = new Occurrences();
  private readonly possibleTotals = new Occurrences();
  private readonly overlongRows = new Occurrences();
  /** Rows whose role depends on whether more data follows them. */
  private pendingRows: ParsedRow[] = [];
  private lastDataIndex = -1;
  private isInGridOrder = true;
  private leadingTotal: ParsedRow | undefined;
  private leadingHeading: ParsedRow | undefined;
  private readonly sectionHeadings = new Map<number, string>();

  constructor(
    private readonly header: Header,
    private readonly profile: TableProfile,
    private readonly sumFormulaIndexes = new Set<number>(),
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
    if (this.sumFormulaIndexes.has(row.index)) {
      this.flushPendingRows();
      this.applyRole(row, 'total');
    } else if (this.classifier.isPlainData(row, this.pendingRows.at(-1))) {
      this.flushPendingRows();
      this.addDataRow(row);
    } else if (this.profile.rowCount === 0) {
      this.addLeadingRow(row);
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

  finishScan(): RowLayout {
    for (const row of this.pendingRows) {
      this.applyRole(
        row,
        this.classifier.classifyRow(row, this.pendingRows),
        true,
      );
    }
    if (this.leadingTotal) {
      this.applyRole(
        this.leadingTotal,
        this.classifier.totals.matchesGrandTotal(this.leadingTotal)
          ? 'total'
          : 'data',
      );
    }
    const hasSections = [...this.sectionHeadings.keys()].some(
      index => index < this.lastDataIndex,
    );
    if (this.leadingHeading) {
      this.applyRole(this.leadingHeading, hasSections ? 'note' : 'data');
    }
    return {
      excludedIndexes: this.excludedIndexes,
      sectionHeadings: hasSections ? this.sectionHeadings : new Map(),
      isInGridOrder: this.isInGridOrder,
      notes: [
        ...this.excluded.total.createNotes('Kept out of sums, as totals'),
        ...this.excluded.note.createNotes('Not counted, as notes or headings'),
        ...this.excluded.header.createNotes(
          'Not counted, as repeats of the header',
        ),
        ...this.unverifiedTotals.createNotes(
          'Counted as data, because the other rows don’t add up to them',
        ),
        ...this.possibleTotals.createNotes(
          'Counted as data, although the rows above add up to them',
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

  /** The role of a total or heading above all data is known only after the last row. */
  private addLeadingRow(row: ParsedRow): void {
    const label = findTotalLabel(row);
    if (
      !this.leadingTotal &&
      (label === 'total' || label === 'qualified_total')
    ) {
      this.leadingTotal = row;
    } else if (!this.leadingHeading && getHeadingText(row)) {
      this.leadingHeading = row;
    } else {
      this.addDataRow(row);
    }
  }

  private applyRole(row: ParsedRow, role: RowRole, isFooter = false): void {
    const { totals } = this.classifier;
    if (role === 'data') {
      if (findTotalLabel(row) === 'total') {
        this.unverifiedTotals.addRow(row);
      } else if (totals.resemblesTotal(row, isFooter)) {
        this.possibleTotals.addRow(row);
      }
      this.addDataRow(row);
      return;
    }
    this.excludeRow(row, role);
    const heading = this.leadingHeading && getHeadingText(row);
    if (role === 'total') {
      totals.addTotal(row);
    } else if (heading) {
      this.sectionHeadings.set(row.index, heading);
    }
  }

  private addDataRow(row: ParsedRow): void {
    this.profile.addRow(row);
    this.dataRowQueue.push(row);
    this.isInGridOrder &&= row.index > this.lastDataIndex;
    this.lastDataIndex = Math.max(this.lastDataIndex, row.index);
    if (
      this.header.row &&
      row.cells.length > this.header.labels.length &&
      row.cells.findLastIndex(cell => cell !== '') >= this.header.labels.length
    ) {
      this.overlongRows.addRow(row);
    }
  }
}
