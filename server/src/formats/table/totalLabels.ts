import type { ParsedRow } from './tableProfile';

const TOTAL_WORDS =
  '(?:grand |sub[- ]?|sous-)?totals?|total général|total general|totale|totaal|totalt|i alt|sum|summe|summa|suma|somme|gesamt(?:summe|betrag|ergebnis)?|insgesamt|zwischensumme|razem|celkem|spolu|ukupno|összesen|toplam|yhteensä|итого|всего|разом|всього|合計|合计|総計|总计|小計|小计|합계';

/** The first pattern that matches any cell determines the row's label kind. */
const LABEL_PATTERNS = [
  { kind: 'total', source: `^(?:${TOTAL_WORDS}) ?[:.]?$` },
  // Matches "Total North" and "North total", and so names such as "Total Wine".
  {
    kind: 'qualified_total',
    source: `^(?:(?:${TOTAL_WORDS})[ :.(]|.* (?:sub)?total:?$)`,
  },
  {
    kind: 'mean',
    source:
      '^(?:average|avg|mean|durchschnitt|mittelwert|moyenne|promedio|平均) ?[:.]?$',
  },
  // These are also ordinary values, such as the name Max.
  {
    kind: 'summary',
    source:
      '^(?:median|count|min(?:imum)?|max(?:imum)?|(?:all|overall|net|gross)(?: [a-z/()]+){0,3}|combined|balance|difference|left ?over|remaining|surplus|profit|saldo|differenz|überschuss|solde) ?[:.]?$',
  },
  { kind: 'category', source: '^(?:savings|income|expenses|budget):?$' },
] as const;

export type TotalLabelKind = (typeof LABEL_PATTERNS)[number]['kind'];

const LABELS = LABEL_PATTERNS.map(({ kind, source }) => ({
  kind,
  pattern: new RegExp(source, 'i'),
}));
const ANY_LABEL = new RegExp(
  LABEL_PATTERNS.map(({ source }) => source).join('|'),
  'i',
);

/** Returns undefined if no text cell of `row` suggests that it is computed from other rows. */
export function findTotalLabel(row: ParsedRow): TotalLabelKind | undefined {
  return hasLabel(row, ANY_LABEL)
    ? LABELS.find(({ pattern }) => hasLabel(row, pattern))?.kind
    : undefined;
}

function hasLabel({ cells, values }: ParsedRow, pattern: RegExp): boolean {
  return cells.some(
    (cell, index) =>
      !values[index] && typeof cell === 'string' && pattern.test(cell),
  );
}
