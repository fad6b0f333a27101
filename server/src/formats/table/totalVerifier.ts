import type { ParsedRow, TableProfile } from './tableProfile';
import { resolveValue, type Notation } from './typedValue';

/** The sum of a column's numbers in each notation, and how many are not zero. */
interface ColumnSum extends Record<Notation, number> {
  termCount: number;
}

type Aggregate = (columnIndex: number, notation: Notation) => number;

const NOTATIONS: Notation[] = ['primary', 'alternate'];
/** Totals are often computed before their terms are rounded. */
const ROUNDING_TOLERANCE = 0.0005;
const OUTDATED_TOLERANCE = 0.1;
const FLOATING_POINT_TOLERANCE = 1e-9;
/** Smaller integers often equal a sum by coincidence. */
const MIN_DISTINCTIVE_INTEGER = 100;

/** Compares a row's numbers with aggregates of the data rows in `profile`. */
export class TotalVerifier {
  private groupStartSums: ColumnSum[] = [];
  private groupStartRowCount = 0;
  private lastTwoTotals: ParsedRow[] = [];

  constructor(private readonly profile: TableProfile) {}

  get groupRowCount(): number {
    return this.profile.rowCount - this.groupStartRowCount;
  }

  /** Starts a group: the next subtotal covers only the rows after `totalRow`. */
  addTotal(totalRow: ParsedRow): void {
    this.groupStartSums = this.profile.columns.map(({ number }) => ({
      ...number.sums,
      termCount: number.nonZeroCount,
    }));
    this.groupStartRowCount = this.profile.rowCount;
    this.lastTwoTotals = [...this.lastTwoTotals.slice(-1), totalRow];
  }

  matchesTotal(row: ParsedRow): boolean {
    return matchesAggregate(row, this.createSumSince([]));
  }

  matchesSubtotal(row: ParsedRow): boolean {
    return matchesAggregate(row, this.createSumSince(this.groupStartSums));
  }

  /** True for a subtotal that was typed before some of its rows changed. */
  approximatesSubtotal(row: ParsedRow): boolean {
    return matchesAggregate(
      row,
      this.createSumSince(this.groupStartSums),
      OUTDATED_TOLERANCE,
    );
  }

  matchesMean(row: ParsedRow): boolean {
    const getSum = this.createSumSince([]);
    return matchesAggregate(
      row,
      (index, notation) => getSum(index, notation) / this.profile.rowCount,
    );
  }

  /** True for a row such as "Net", below "Total income" and "Total expenses". */
  matchesDifference(row: ParsedRow, assumedTotals: ParsedRow[] = []): boolean {
    const [minuend, subtrahend] = [
      ...this.lastTwoTotals,
      ...assumedTotals,
    ].slice(-2);
    return matchesAggregate(
      row,
      (index, notation) =>
        getNumber(minuend, index, notation) -
        getNumber(subtrahend, index, notation),
    );
  }

  /**
   * Measures the evidence that `row` is a total or subtotal, regardless of its label: the
   * additions that its distinct numbers confirm. Zero unless every number is an exact sum.
   */
  countConfirmedAdditions(row: ParsedRow): number {
    return (
      this.countAdditionsSince([], row) ||
      this.countAdditionsSince(this.groupStartSums, row)
    );
  }

  private countAdditionsSince(startSums: ColumnSum[], row: ParsedRow): number {
    const getSum = this.createSumSince(startSums);
    const isExactSum = row.values.every(
      (value, index) =>
        !value || matchesCell(row, index, getSum, FLOATING_POINT_TOLERANCE),
    );
    if (!isExactSum) {
      return 0;
    }
    const additionsByValue = new Map<number, number>();
    this.profile.columns.forEach(({ number }, index) => {
      const value = Math.abs(getNumber(row, index, 'primary'));
      if (value >= MIN_DISTINCTIVE_INTEGER || value % 1 > 0) {
        const startCount = startSums[index]?.termCount ?? 0;
        additionsByValue.set(value, number.nonZeroCount - startCount - 1);
      }
    });
    return [...additionsByValue.values()].reduce(
      (sum, count) => sum + count,
      0,
    );
  }

  private createSumSince(startSums: ColumnSum[]): Aggregate {
    return (index, notation) =>
      (this.profile.columns[index]?.number.sums[notation] ?? NaN) -
      (startSums[index]?.[notation] ?? 0);
  }
}

/** Returns NaN if there is no such row, or the cell is not a number. */
function getNumber(
  row: ParsedRow | undefined,
  columnIndex: number,
  notation: Notation,
): number {
  const value = row?.values[columnIndex];
  return value?.kind === 'number' ? resolveValue(value, notation) : NaN;
}

function matchesCell(
  row: ParsedRow,
  columnIndex: number,
  getExpected: Aggregate,
  relativeTolerance: number,
): boolean {
  return NOTATIONS.some(notation => {
    const expected = getExpected(columnIndex, notation);
    return (
      Math.abs(getNumber(row, columnIndex, notation) - expected) <=
      Math.abs(expected) * relativeTolerance
    );
  });
}

/** Half of the non-zero numbers must match, because a total row may also hold rates or averages. */
function matchesAggregate(
  row: ParsedRow,
  getExpected: Aggregate,
  relativeTolerance = ROUNDING_TOLERANCE,
): boolean {
  const results = row.values.flatMap((_, index) =>
    getNumber(row, index, 'primary')
      ? matchesCell(row, index, getExpected, relativeTolerance)
      : [],
  );
  return (
    results.length > 0 && results.filter(Boolean).length >= results.length / 2
  );
}
