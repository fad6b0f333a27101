import { findFirstColumn, formatCell } from './grid';
import { isMetadataRow } from './headerDetection';
import { isLabel } from './parseCell';
import type { ParsedRow, TableProfile } from './tableProfile';
import {
  hasExactTotalLabel,
  hasStatisticLabel,
  hasTotalLabel,
  TotalVerifier,
} from './totalRows';

export type RowRole = 'data' | 'total' | 'note';

const NOTE_PREFIX =
  /^(?:[*†©]|# |```|(?:sources?|notes?|quelle|hinweis) ?:|(?:generated|exported|printed|end of) )/i;
const MIN_SENTENCE_WORDS = 3;

/** Distinguishes data from totals and notes, given the data rows already in `profile`. */
export class RowClassifier {
  private readonly verifier: TotalVerifier;
  private lastTotalRowCount = -1;

  constructor(private readonly profile: TableProfile) {
    this.verifier = new TotalVerifier(profile);
  }

  /** A fast check that is true for nearly every data row, and never for a total or a note. */
  isPlainData(row: ParsedRow): boolean {
    return (
      !hasTotalLabel(row) &&
      !hasStatisticLabel(row) &&
      !this.isUnlabelled(row) &&
      !this.hasSummaryShape(row) &&
      !this.isNoteCandidate(row)
    );
  }

  /** `footer` is the run of rows after the last plain data row, if `row` belongs to it. */
  classifyRow(row: ParsedRow, footer?: ParsedRow[]): RowRole {
    if (this.isTotal(row, footer !== undefined)) {
      this.verifier.startGroup();
      this.lastTotalRowCount = this.profile.rowCount;
      return 'total';
    }
    return this.isNote(row, footer) ? 'note' : 'data';
  }

  /** Call after the last row, for a row with a total label that preceded all data. */
  classifyLeadingTotal(row: ParsedRow): RowRole {
    return this.verifier.matchesTotal(row) ? 'total' : 'data';
  }

  private get followsTotal(): boolean {
    return this.lastTotalRowCount === this.profile.rowCount;
  }

  private isTotal(row: ParsedRow, isFooter: boolean): boolean {
    const { profile, verifier } = this;
    const isIrregular =
      profile.lacksRequiredCell(row) || profile.hasMismatchedText(row);
    const hasDate = row.values.some(value => value?.kind === 'date');
    if (hasExactTotalLabel(row)) {
      const isOnlyLabel =
        row.filledCount - row.values.filter(Boolean).length === 1 && !hasDate;
      return (
        isIrregular ||
        (isFooter && isOnlyLabel) ||
        verifier.matchesTotal(row) ||
        verifier.matchesSubtotal(row)
      );
    }
    const matchesSum =
      (profile.rowCount > 1 && verifier.matchesTotal(row)) ||
      (verifier.groupRowCount > 1 && verifier.matchesSubtotal(row));
    if (hasTotalLabel(row)) {
      return isIrregular || (!hasDate && matchesSum);
    }
    if (hasStatisticLabel(row)) {
      return (
        isFooter &&
        (isIrregular || this.followsTotal || verifier.matchesMean(row))
      );
    }
    return (
      (this.isUnlabelled(row) && matchesSum) ||
      (isFooter && this.hasSummaryShape(row))
    );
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
        (row.followsBlankRow || hasNotePrefix(row))
      );
    }
    const isDetached =
      this.followsTotal ||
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
        !hasTotalLabel(row) &&
        this.profile.hasMismatchedText(row),
    );
  }

  /** True for a row such as "Closing balance, , 500", whose label stands in a date column. */
  private hasSummaryShape(row: ParsedRow): boolean {
    return (
      this.profile.columns[0]?.majorityKind === 'date' &&
      !row.values[0] &&
      isLabel(row.cells[0]) &&
      this.profile.hasMatchingValue(row) &&
      (row.followsBlankRow || this.profile.lacksRequiredCell(row))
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

  private isUnlabelled(row: ParsedRow): boolean {
    return (
      row.cells.every(
        (cell, index) => cell === '' || row.values[index]?.kind === 'number',
      ) && this.profile.lacksRequiredCell(row)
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

function getText(row: ParsedRow): string {
  return row.cells.map(formatCell).join(' ').trim();
}

function hasNotePrefix(row: ParsedRow): boolean {
  return NOTE_PREFIX.test(getText(row));
}
