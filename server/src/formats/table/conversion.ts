import { formatCell, type Cell } from './grid';
import {
  resolveValue,
  type Notation,
  type TypedValue,
  type ValueKind,
} from './typedValue';

/** How the cells of one column become stored values. Plain data, so that two conversions can be compared. */
export type Conversion = TextConversion | NumberConversion;

export type TextConversion =
  { kind: 'text'; replacements?: Map<string, string> } | { kind: 'unit' };

export interface NumberConversion {
  kind: ValueKind;
  notation: Notation;
  negatesCredits: boolean;
}

/** Returns `''` for an empty result. `value` is the parsed `cell`. */
export function convertToText(
  conversion: TextConversion,
  cell: Cell | undefined,
  value: TypedValue | undefined,
): string {
  if (conversion.kind === 'unit') {
    return value?.unit ?? '';
  }
  const text = formatCell(cell);
  return conversion.replacements?.get(text) ?? text;
}

/** Returns epoch milliseconds for a date, and NaN if `value` is not of `conversion.kind`. */
export function convertToNumber(
  conversion: NumberConversion,
  value: TypedValue | undefined,
): number {
  if (value?.kind !== conversion.kind) {
    return NaN;
  }
  const resolved = resolveValue(value, conversion.notation);
  return conversion.negatesCredits && value.assumption === 'credit'
    ? -resolved
    : resolved;
}
