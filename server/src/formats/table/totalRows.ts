import type { ParsedRow, TableProfile } from './tableProfile';
import { resolveValue, type Notation } from './typedValue';

const TOTAL_WORDS =
  '(?:grand |sub[- ]?|sous-)?totals?|total général|total general|totale|totaal|totalt|sum|summe|summa|suma|somme|gesamt(?:summe|betrag|ergebnis)?|insgesamt|zwischensumme|razem|celkem|toplam|yhteensä|итого|всего|合計|合计|総計|总计|小計|小计|합계';
const EXACT_TOTAL_LABEL = new RegExp(`^(?:${TOTAL_WORDS}) ?[:.]?$`, 'i');
const PARTIAL_TOTAL_LABEL = new RegExp(
  `^(?:${TOTAL_WORDS})(?:$|[ :.])| (?:sub)?total:?$`,
  'i',
);
const STATISTIC_LABEL =
  /^(?:average|avg|mean|median|count|min(?:imum)?|max(?:imum)?|durchschnitt|mittelwert|moyenne|promedio|平均) ?[:.]?$/i;

const NOTATIONS: Notation[] = ['primary', 'alternate'];
/** Totals are often computed before their terms are rounded. */
const RELATIVE_TOLERANCE = 0.0005;

export function hasExactTotalLabel(row: ParsedRow): boolean {
  return hasLabel(row, EXACT_TOTAL_LABEL);
}

/** Also true for "Total North" and "North total", and so for names such as "Total Wine". */
export function hasTotalLabel(row: ParsedRow): boolean {
  return hasLabel(row, PARTIAL_TOTAL_LABEL);
}

export function hasStatisticLabel(row: ParsedRow): boolean {
  return hasLabel(row, STATISTIC_LABEL);
}

function hasLabel({ cells, values }: ParsedRow, pattern: RegExp): boolean {
  return cells.some(
    (cell, index) =>
      !values[index] && typeof cell === 'string' && pattern.test(cell),
  );
}

/** Compares a row's numbers with aggregates of the data rows in `profile`. */
export class TotalVerifier {
  private groupStartSums: Record<Notation, number>[] = [];
  private groupStartRowCount = 0;

  constructor(private readonly profile: TableProfile) {}

  get groupRowCount(): number {
    return this.profile.rowCount - this.groupStartRowCount;
  }

  /** Call after each total row: the next subtotal covers only the rows that follow. */
  startGroup(): void {
    this.groupStartSums = this.profile.columns.map(column => ({
      ...column.number.sums,
    }));
    this.groupStartRowCount = this.profile.rowCount;
  }

  matchesTotal(row: ParsedRow): boolean {
    return this.matchesAggregate(row, sum => sum);
  }

  matchesSubtotal(row: ParsedRow): boolean {
    return this.matchesAggregate(
      row,
      (sum, columnIndex, notation) =>
        sum - (this.groupStartSums[columnIndex]?.[notation] ?? 0),
    );
  }

  matchesMean(row: ParsedRow): boolean {
    return this.matchesAggregate(row, sum => sum / this.profile.rowCount);
  }

  /** Half of the numbers must match, because a total row may also hold rates or averages. */
  private matchesAggregate(
    row: ParsedRow,
    getExpected: (
      sum: number,
      columnIndex: number,
      notation: Notation,
    ) => number,
  ): boolean {
    const results = row.values.flatMap((value, columnIndex) => {
      const sums = this.profile.columns[columnIndex]?.number.sums;
      if (
        value?.kind !== 'number' ||
        resolveValue(value, 'primary') === 0 ||
        !sums
      ) {
        return [];
      }
      return NOTATIONS.some(notation => {
        const expected = getExpected(sums[notation], columnIndex, notation);
        return (
          Math.abs(resolveValue(value, notation) - expected) <=
          Math.abs(expected) * RELATIVE_TOLERANCE
        );
      });
    });
    return (
      results.length > 0 && results.filter(Boolean).length >= results.length / 2
    );
  }
}
