import { parseAffixes } from './numberAffixes';
import type { TypedValue } from './typedValue';

// Exactly three decimals could be a thousands group instead.
const PLAIN_INTEGER = /^-?(?:0|[1-9]\d{0,14})$/;
const PLAIN_DECIMAL = /^-?\d+\.(?:\d\d?|\d{4,})$/;
/** Leading zeros, more digits than a double holds, or an international phone number. */
const IDENTIFIER = /^(?:0\d+|\d{16,}|\+\d{10,})$/;

/** A fast rejection of words, dates and times. No currency prefix has four letters. */
const NON_NUMBER = /^\p{L}{4}|\d[-/:]\d/u;
const AFFIXED_DIGITS =
  /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?(?:[eE][-+]?\d+)?)(\D*)$/u;
// Groups of two digits are Indian notation: 12,34,567.
const DECIMAL_POINT =
  /^(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const DECIMAL_COMMA =
  /^(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,\d+)?(?:e[-+]?\d+)?$/i;

/** True for digit strings that conversion to a number would alter. */
export function isIdentifier(text: string): boolean {
  return IDENTIFIER.test(text);
}

/** The fast path of `parseNumber`, for unformatted numbers. */
export function parsePlainNumber(text: string): TypedValue | undefined {
  if (PLAIN_INTEGER.test(text)) {
    const value = Number(text);
    return { kind: 'number', primary: value, alternate: value };
  }
  if (PLAIN_DECIMAL.test(text)) {
    return { kind: 'number', primary: Number(text), alternate: NaN };
  }
  return undefined;
}

/** Parses `text` with a decimal point (`primary`) and with a decimal comma (`alternate`). */
export function parseNumber(text: string): TypedValue | undefined {
  if (NON_NUMBER.test(text)) {
    return undefined;
  }
  const [, prefix = '', digits, suffix = ''] = AFFIXED_DIGITS.exec(text) ?? [];
  if (!digits || isIdentifier(text)) {
    return undefined;
  }
  const affixes = parseAffixes(`${prefix}0${suffix}`);
  if (!affixes) {
    return undefined;
  }
  const { unit, sign, exponent, assumption } = affixes;
  const primary = DECIMAL_POINT.test(digits)
    ? sign * Number(digits.replace(/[,'’ ]/g, '') + exponent)
    : NaN;
  const alternate = DECIMAL_COMMA.test(digits)
    ? sign * Number(digits.replace(/[.'’ ]/g, '').replace(',', '.') + exponent)
    : NaN;
  return Number.isFinite(primary) || Number.isFinite(alternate)
    ? { kind: 'number', primary, alternate, unit, assumption }
    : undefined;
}
