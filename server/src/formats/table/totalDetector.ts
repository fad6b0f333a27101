import { formatCell } from './grid';
import { parseMonthName } from './monthNames';
import { isLabel } from './parseCell';
import type { ParsedRow, TableProfile } from './tableProfile';
import { findTotalLabel } from './totalLabels';
import { TotalVerifier } from './totalVerifier';

/** Confirmed additions that identify a total with any label. Inner rows are many, so they need more. */
const MIN_FOOTER_ADDITIONS = 4;
const MIN_INNER_ADDITIONS = 12;
/** 120 + 85 = 205 has odds of 41, and 900 + 300 = 1200 has odds of 4. */
const MIN_FOOTER_ODDS = 30;
/** In any arithmetic progression that starts at its step, the third row is the sum of the first two. */
const MIN_INNER_GROUP_ROWS = 3;
const WEEKDAY =
  /^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?$/i;

/** Finds rows that are computed from the data rows already in `profile`. */
export class TotalDetector {
  private readonly verifier: TotalVerifier;
  private lastTotalRowCount = -1;
  private lastTotalIndex = NaN;

  constructor(private readonly profile: TableProfile) {
    this.verifier = new TotalVerifier(profile);
  }

  /** True if no data row was added since the last total. */
  get followsTotal(): boolean {
    return this.lastTotalRowCount === this.profile.rowCount;
  }

  addTotal(row: ParsedRow): void {
    this.verifier.addTotal(row);
    this.lastTotalRowCount = this.profile.rowCount;
    this.lastTotalIndex = row.index;
  }

  isDirectlyBelowTotal(row: ParsedRow): boolean {
    return row.index === this.lastTotalIndex + 1;
  }

  /** A fast check that is true for every total, and for few data rows. */
  isCandidate(row: ParsedRow): boolean {
    return (
      findTotalLabel(row) !== undefined ||
      (!hasDate(row) &&
        (this.hasLabelForPeriod(row) ||
          this.isUnlabelled(row) ||
          this.resemblesTotal(row, true) ||
          this.isImprobableSum(row)))
    );
  }

  /** True if `row` may be the difference between the last total and `previousRow`, which is not yet classified. */
  isDifferenceCandidate(
    row: ParsedRow,
    previousRow: ParsedRow | undefined,
  ): boolean {
    return (
      previousRow !== undefined &&
      this.verifier.matchesDifference(row, [previousRow])
    );
  }

  resemblesTotal(row: ParsedRow, isFooter: boolean): boolean {
    return this.verifier.countConfirmedAdditions(row) >= (isFooter ? 1 : 2);
  }

  matchesGrandTotal(row: ParsedRow): boolean {
    return this.verifier.matchesTotal(row);
  }

  isTotal(row: ParsedRow, isFooter: boolean): boolean {
    const { profile, verifier, followsTotal } = this;
    // A dated row is a transaction, even with the payee "Total" and an empty cell.
    const isUndated = !hasDate(row);
    const isIrregular =
      isUndated &&
      (profile.lacksRequiredCell(row) || profile.hasMismatchedText(row));
    const hasOneLabel = isUndated && countLabels(row) === 1;
    switch (findTotalLabel(row)) {
      case 'total':
        return (
          isIrregular ||
          (isFooter && hasOneLabel) ||
          verifier.matchesTotal(row) ||
          verifier.matchesSubtotal(row)
        );
      case 'qualified_total':
        return (
          isIrregular ||
          (isUndated && this.matchesSum(row, 1)) ||
          (isFooter &&
            hasOneLabel &&
            verifier.groupRowCount > 1 &&
            verifier.approximatesSubtotal(row))
        );
      case 'mean':
        return (
          isFooter && (isIrregular || followsTotal || verifier.matchesMean(row))
        );
      case 'summary':
        return (
          hasOneLabel &&
          (isFooter
            ? isIrregular || followsTotal || this.matchesSum(row, 3)
            : followsTotal && verifier.matchesDifference(row))
        );
      case 'category':
        return (
          hasOneLabel &&
          isFooter &&
          (followsTotal || this.isConfirmedSum(row, isFooter))
        );
      case undefined:
        return (
          (isFooter && this.hasSummaryShape(row)) ||
          (isFooter &&
            hasOneLabel &&
            followsTotal &&
            verifier.matchesDifference(row)) ||
          ((this.isUnlabelled(row) || this.hasLabelForPeriod(row)) &&
            this.matchesSum(row, 2)) ||
          this.isConfirmedSum(row, isFooter)
        );
    }
  }

  private matchesSum(row: ParsedRow, minRowCount: number): boolean {
    const { profile, verifier } = this;
    return (
      (profile.rowCount >= minRowCount && verifier.matchesTotal(row)) ||
      (verifier.groupRowCount >= minRowCount && verifier.matchesSubtotal(row))
    );
  }

  private isConfirmedSum(row: ParsedRow, isFooter: boolean): boolean {
    const additionCount = this.verifier.countConfirmedAdditions(row);
    return isFooter
      ? additionCount >= MIN_FOOTER_ADDITIONS || this.isImprobableSum(row)
      : additionCount >= MIN_INNER_ADDITIONS &&
          this.verifier.groupRowCount >= MIN_INNER_GROUP_ROWS &&
          row.values.filter(Boolean).length > 1;
  }

  /** A row with several labels, such as a name and a team, is a record. */
  private isImprobableSum(row: ParsedRow): boolean {
    return (
      this.verifier.estimateTotalOdds(row) >= MIN_FOOTER_ODDS &&
      countLabels(row) === 1 &&
      this.hasNewLabel(row)
    );
  }

  /** False if the first label of `row` continues its column, as "March" or "Berth 3" does. */
  private hasNewLabel({ cells }: ParsedRow): boolean {
    const index = cells.findIndex(isLabel);
    const label = formatCell(cells[index]);
    const earlierLabels =
      this.profile.columns[index]?.spellings.listValues() ?? [];
    return (
      label !== '' &&
      !parseMonthName(label) &&
      !WEEKDAY.test(label) &&
      !earlierLabels.map(removeDigits).includes(removeDigits(label))
    );
  }

  /** True for a label such as "Q1" or "YTD" in a first column of dates or month names. */
  private hasLabelForPeriod({ cells, values }: ParsedRow): boolean {
    return (
      !values[0] &&
      this.profile.columns[0]?.hasPeriods === true &&
      isLabel(cells[0]) &&
      !parseMonthName(String(cells[0]))
    );
  }

  /** True for a row such as "Closing balance, , 500", whose label stands in a date column. */
  private hasSummaryShape(row: ParsedRow): boolean {
    return (
      this.hasLabelForPeriod(row) &&
      this.profile.hasMatchingValue(row) &&
      (row.followsBlankRow || this.profile.lacksRequiredCell(row))
    );
  }

  private isUnlabelled(row: ParsedRow): boolean {
    return (
      row.cells.every(
        (cell, index) => cell === '' || row.values[index]?.kind === 'number',
      ) && this.profile.lacksRequiredCell(row)
    );
  }
}

function countLabels({ filledCount, values }: ParsedRow): number {
  return filledCount - values.filter(Boolean).length;
}

function removeDigits(text: string): string {
  return text.replace(/\d/g, '');
}

function hasDate({ values }: ParsedRow): boolean {
  return values.some(value => value?.kind === 'date');
}
