/**
 * Numbers and dates each have two notations. The primary ones are the decimal
 * point and day first; the alternate ones are the decimal comma and month first.
 */
export type Notation = 'primary' | 'alternate';

export type ValueKind = 'number' | 'date';

export type Assumption =
  | 'two_digit_year'
  | 'utc_offset'
  | 'serial_date'
  | 'duration'
  | 'credit'
  | 'debit'
  | 'triangle_sign';

/** A cell's value in each notation, or NaN where that notation is invalid. Dates are epoch milliseconds. */
export interface TypedValue extends Record<Notation, number> {
  kind: ValueKind;
  unit?: string;
  assumption?: Assumption;
}

/** Gives every value the same object shape, which keeps the per-cell code monomorphic. */
export function createValue(
  kind: ValueKind,
  primary: number,
  alternate: number,
  assumption?: Assumption,
  unit?: string,
): TypedValue {
  return { kind, primary, alternate, assumption, unit };
}

/** Returns the value in `notation`, or in the only notation that is valid. */
export function resolveValue(
  { primary, alternate }: TypedValue,
  notation: Notation,
): number {
  if (notation === 'primary') {
    return Number.isNaN(primary) ? alternate : primary;
  }
  return Number.isNaN(alternate) ? primary : alternate;
}
