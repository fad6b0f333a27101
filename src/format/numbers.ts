import { numberFormatter } from './formatters';

const SMALLEST_PLAIN = 1e-9;
const LARGEST_PLAIN = 1e18;
const MOST_DECIMALS = 20;

/** Too large or too small to read when written out in full. */
export function needsExponent(value: number): boolean {
  const size = Math.abs(value);
  return size >= LARGEST_PLAIN || (size > 0 && size < SMALLEST_PLAIN);
}

/** With exactly this many decimals, so that a column of numbers lines up. */
export function formatFixed(value: number, decimals: number): string {
  const digits = Math.min(decimals, MOST_DECIMALS);
  return numberFormatter({
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
    // Adding zero turns -0 into 0.
  }).format(value + 0);
}

/** Two decimals, or four significant digits if that shows more; no trailing zeros. */
export function decimalsFor(value: number): number {
  if (Number.isInteger(value) || needsExponent(value)) {
    return 0;
  }
  const most = Math.max(2, 3 - Math.floor(Math.log10(Math.abs(value))));
  const written = value.toFixed(most).replace(/0+$/, '');
  return written.length - written.indexOf('.') - 1;
}

/** A number in the user's locale. A small one is never rounded away to 0. */
export function formatNumber(value: number): string {
  if (needsExponent(value)) {
    const [mantissa, exponent] = value.toExponential(3).split('e');
    return `${formatNumber(Number(mantissa))}e${Number(exponent)}`;
  }
  return formatFixed(value, decimalsFor(value));
}

/** "1 row", "10,000 rows". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "40 ms", "1.2 s", "2 min 5 s". */
export function formatDuration(milliseconds: number): string {
  if (Math.round(milliseconds) < 1000) {
    return `${Math.max(0, Math.round(milliseconds))} ms`;
  }
  const seconds = Math.round(milliseconds / 1000);
  return seconds < 60
    ? `${formatNumber(Math.round(milliseconds / 100) / 10)} s`
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}
