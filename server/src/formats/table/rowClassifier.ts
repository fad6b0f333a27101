import { findFirstColumn, formatCell } from './grid';
import { isMetadataRow } from './headerDetection';
import type { ParsedRow, TableProfile } from './tableProfile';
import { TotalDetector } from './totalDetector';
import { findTotalLabel } from './totalLabels';

export type RowRole = 'data' | 'total' | 'note';

const NOTE_PREFIX =
  /^(?:[*†©]|# |```|(?:sources?|notes?|quelle|hinweis) ?:|(?:generated|exported|printed|end of) )/i;
const MIN_SENTENCE_WORDS = 3;

/** Distinguishes data from totals and notes, given the data rows already in `profile`. */
export class RowClassifier {
  readonly totals: TotalDetector;

  constructor(private readonly profile: TableProfile) {
    this.totals = new TotalDetector(profile);
  }

  /** A fast check that is true for nearly every data row, and never for a total or a note. */
  isPlainData(row: ParsedRow, lastPendingRow?: ParsedRow): boolean {
    return (
      !this.totals.isCandidate(row) &&
      !this.totals.isDifferenceCandidate(row, lastPendingRow) &&
      !this.isNoteCandidate(row)
    );
  }

  /** `footer` is the run of rows after the last plain data row, if `row` belongs to it. */
  classifyRow(row: ParsedRow, footer?: ParsedRow[]): RowRole {
    if (this.totals.isTotal(row, footer !== undefined)) {
      return 'total';
    }
    return this.isNote(row, footer) ? 'note' : 'data';
  }

  private isNote(row: ParsedRow, footer?: ParsedRow[]): boolean {
    if (!this.isNoteCandidate(row)) {
      return false;
    }
    const hasTypedColumn = this.profile.columns.some(
      column => column.majorityKind,
    );
    if (this.profile.columns.length === 1) {
      return footer !== undefined && hasTypedColumn && hasNotePrefix(row);
    }
    if (!footer) {
      return (
        row.filledCount === 1 &&
        hasTypedColumn &&
        (row.followsBlankRow ||
          this.totals.isDirectlyBelowTotal(row) ||
          hasNotePrefix(row))
      );
    }
    const isDetached =
      this.totals.followsTotal ||
      footer.some(other => other.index <= row.index && other.followsBlankRow);
    if (!hasTypedColumn) {
      return (
        row.filledCount === 1 &&
        (hasNotePrefix(row) || (isDetached && this.isSentence(row)))
      );
    }
    return (
      isDetached ||
      hasNotePrefix(row) ||
      this.isSentence(row) ||
      this.hasScatteredText(footer)
    );
  }

  /** True if the rows directly below the data have text where numbers or dates belong. */
  private hasScatteredText(footer: ParsedRow[]): boolean {
    return footer.some(
      row =>
        (row.filledCount === 1 || this.profile.startsIndented(row)) &&
        !row.followsBlankRow &&
        !hasNotePrefix(row) &&
        !findTotalLabel(row) &&
        this.profile.hasMismatchedText(row),
    );
  }

  /** True for a lone phrase that is longer than any value in its column. */
  private isSentence(row: ParsedRow): boolean {
    const text = getText(row);
    const column = this.profile.columns[findFirstColumn(row)];
    return (
      row.filledCount === 1 &&
      text.split(' ').length >= MIN_SENTENCE_WORDS &&
      text.length > (column?.maxTextLength ?? 0)
    );
  }

  private isNoteCandidate(row: ParsedRow): boolean {
    const isSparse =
      row.filledCount <=
      Math.max(2, Math.ceil(this.profile.columns.length / 2));
    return (
      isSparse &&
      (!this.profile.hasMatchingValue(row) ||
        isMetadataRow(row) ||
        hasNotePrefix(row))
    );
  }
}

/** Returns the text of a row that consists of one label, such as "Expenses". */
export function getHeadingText(row: ParsedRow): string | undefined {
  return row.filledCount === 1 &&
    !row.values.some(Boolean) &&
    !hasNotePrefix(row)
    ? getText(row)
    : undefined;
}

function getText(row: ParsedRow): string {
  return row.cells.map(formatCell).join(' ').trim();
}

function hasNotePrefix(row: ParsedRow): boolean {
  return NOTE_PREFIX.test(getText(row));
}
