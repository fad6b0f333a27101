import { product } from 'simple-statistics';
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

  /**
   * Estimates the odds against `row` being the sum of all data rows by coincidence.
   * They are low for 200 + 100, and grow with finer and more terms. Zero unless every number is an exact sum.
   */
  estimateTotalOdds(row: ParsedRow): number {
    if (!isExactSum(row, this.createSumSince([]))) {
      return 0;
    }
    // Proportional columns have equal step counts, and are one piece of evidence.
    const oddsByStepCount = new Map<number, number>();
    this.profile.columns.forEach(({ number }, index) => {
      const value = Math.abs(getNumber(row, index, 'primary'));
      if (value > 0 && number.nonZeroCount > 1) {
        const stepCount = value / findCommonStep(number.firstValues);
        oddsByStepCount.set(
          stepCount,
          stepCount * (number.nonZeroCount - 1) ** 2,
        );
      }
    });
    return oddsByStepCount.size > 0
      ? product([...oddsByStepCount.values()])
      : 0;
  }

  private countAdditionsSince(startSums: ColumnSum[], row: ParsedRow): number {
    if (!isExactSum(row, this.createSumSince(startSums))) {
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

function isExactSum(row: ParsedRow, getSum: Aggregate): boolean {
  return row.values.every(
    (value, index) =>
      !value || matchesCell(row, index, getSum, FLOATING_POINT_TOLERANCE),
  );
}

/** Returns the greatest common divisor of `values`, to three decimals. */
function findCommonStep(values: number[]): number {
  let step = 0;
  for (const value of values) {
    let remainder = Math.round(Math.abs(value) * 1000);
    while (remainder > 0) {
      [step, remainder] = [remainder, step % remainder];
    }
  }
  return Math.max(step, 1) / 1000;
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
