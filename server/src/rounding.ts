/** The significant digits that a double always represents exactly. */
const DOUBLE_DIGITS = 15;

/** The significant digits that remain exact after a long, uncompensated summation. */
export const SUM_DIGITS = 13;

/** Removes binary floating-point error, as in 0.1 + 0.2. Integers are unchanged. */
export function roundToPrecision(
  value: number,
  significantDigits: number = DOUBLE_DIGITS,
): number {
  return Number.isInteger(value)
    ? value
    : Number(value.toPrecision(significantDigits));
}
