import type { ColumnProfile } from './columnProfile';
import { parseCell } from './parseCell';
import { resolveValue, type Notation, type ValueKind } from './typedValue';

export interface NotationContext {
  /** All columns of the table. */
  columns: ColumnProfile[];
  /** Applies if no cell of the table determines the decimal separator. */
  defaultNumberNotation: Notation;
}

interface NotationChoice {
  notation: Notation;
  /** False if the cells allow the other notation too. */
  isCertain: boolean;
}

const LONG_DATE = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

/** Selects one notation for a whole column: from its own cells, else from the other columns, else by default. */
export function selectNotation(
  column: ColumnProfile,
  kind: ValueKind,
  context: NotationContext,
): NotationChoice {
  const ownChoice = selectByEvidence([column], kind);
  if (ownChoice) {
    return ownChoice;
  }
  const tableChoice = selectByEvidence(
    context.columns.filter(other => other.majorityKind === kind),
    kind,
  );
  const { count, examples } = column.date.ambiguous;
  // The locales that separate a date with periods put the day first.
  const hasPeriodSeparator = /^\d+\./.test(examples[0]?.text ?? '');
  const dateNotation =
    column.isMonthlyIfMonthFirst && count > 1 && !hasPeriodSeparator
      ? 'alternate'
      : 'primary';
  return (
    tableChoice ?? {
      notation: kind === 'date' ? dateNotation : context.defaultNumberNotation,
      isCertain: false,
    }
  );
}

/** Returns a note if `choice` was an assumption that affects any value. */
export function describeNotation(
  name: string,
  column: ColumnProfile,
  kind: ValueKind,
  choice: NotationChoice,
): string[] {
  const example = column[kind].ambiguous.examples[0]?.text;
  const value = parseCell(example);
  if (choice.isCertain || !value) {
    return [];
  }
  const resolved = resolveValue(value, choice.notation);
  if (kind === 'number') {
    return [
      `“${name}” doesn’t show whether its separator marks decimals or thousands. “${example}” was read as ${resolved}.`,
    ];
  }
  const firstField = choice.notation === 'primary' ? 'day' : 'month';
  return [
    `“${name}” doesn’t show whether the day or the month comes first. It was read ${firstField} first, so “${example}” is ${LONG_DATE.format(resolved)}.`,
  ];
}

function selectByEvidence(
  columns: ColumnProfile[],
  kind: ValueKind,
): NotationChoice | undefined {
  const countEvidence = (notation: Notation): number =>
    columns.reduce(
      (count, column) => count + column[kind].evidence[notation],
      0,
    );
  const primaryCount = countEvidence('primary');
  const alternateCount = countEvidence('alternate');
  if (primaryCount + alternateCount === 0) {
    return undefined;
  }
  return {
    notation: alternateCount > primaryCount ? 'alternate' : 'primary',
    isCertain: primaryCount === 0 || alternateCount === 0,
  };
}
