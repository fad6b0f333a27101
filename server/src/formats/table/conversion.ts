import { formatCell, type Cell } from './grid';
import {
  resolveValue,
  type Notation,
  type TypedValue,
  type ValueKind,
} from './typedValue';

/** How the cells of one column become stored values. Plain data, so that two conversions can be compared. */
export type Conversion =
  | { kind: 'text'; replacements?: Map<string, string> }
  | { kind: 'unit' }
  | { kind: ValueKind; notation: Notation; negatesCredits: boolean };

/**
 * Returns text, a number, or epoch milliseconds. `value` is the parsed `cell`.
 * A missing result is `''` for text and NaN otherwise.
 */
export function convertCell(
  conversion: Conversion,
  cell: Cell | undefined,
  value: TypedValue | undefined,
): string | number {
  if (conversion.kind === 'text') {
    const text = formatCell(cell);
    return conversion.replacements?.get(text) ?? text;
  }
  if (conversion.kind === 'unit') {
    return value?.unit ?? '';
  }
  if (value?.kind !== conversion.kind) {
    return NaN;
  }
  const resolved = resolveValue(value, conversion.notation);
  return conversion.negatesCredits && value.assumption === 'credit'
    ? -resolved
    : resolved;
}
