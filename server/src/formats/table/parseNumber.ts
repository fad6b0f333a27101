import { memoize } from './memoize';
import type { TypedValue } from './typedValue';

const CURRENCY =
  /^(?:[A-Z]{0,2}\p{Sc}|USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|CNY|RMB|HKD|SGD|INR|KRW|SEK|NOK|DKK|PLN|CZK|HUF|RON|TRY|RUB|UAH|BRL|MXN|ZAR|AED|ILS|THB|IDR|kr\.?|Fr\.|Rs\.?|Rp|zł|Kč|Ft|円|元|원)$/u;
const MEASUREMENT_UNIT =
  /^(?:[%‰]|[mk]?g|t|lbs?|oz|[mck]?m[²³]?|mi|ft|m?[lL]|m?s|secs?|mins?|h|hrs?|hours?|days?|[kM]?Wh?|[kKMGT]B|kcal|km\/h|mph|°[CF]?|pcs|units?)$/u;

// Exactly three decimals could be a thousands group instead.
const PLAIN_INTEGER = /^-?(?:0|[1-9]\d{0,14})$/;
const PLAIN_DECIMAL = /^-?\d+\.(?:\d\d?|\d{4,})$/;
/** Leading zeros, more digits than a double holds, or an international phone number. */
const IDENTIFIER = /^(?:0\d+|\d{16,}|\+\d{10,})$/;

const AFFIXED_DIGITS =
  /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?(?:[eE][-+]?\d+)?)(\D*)$/u;
// Groups of two digits are Indian notation: 12,34,567.
const DECIMAL_POINT =
  /^(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const DECIMAL_COMMA =
  /^(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,\d+)?(?:e[-+]?\d+)?$/i;
const SIGN_CHARACTERS = /[-−–+()]/g;
// `#` stands for the digits.
const NEGATIVE_SIGN = /^(?:[-−–]#|#[-−]|\(#\))$/;
const POSITIVE_SIGN = /^\+?#$/;

/** Takes a number whose digits are replaced by one zero, so that a column has few distinct inputs. */
const parseAffixes = memoize((template: string) => {
  const [prefix = '', suffix = ''] = template.split('0');
  return { unit: parseUnit(prefix, suffix), sign: parseSign(prefix, suffix) };
});

export function isCurrency(unit: string): boolean {
  return CURRENCY.test(unit);
}

export function isUnit(text: string): boolean {
  return isCurrency(text) || MEASUREMENT_UNIT.test(text);
}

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
  const [, prefix = '', digits, suffix = ''] = AFFIXED_DIGITS.exec(text) ?? [];
  if (!digits || isIdentifier(text)) {
    return undefined;
  }
  const { unit, sign } = parseAffixes(`${prefix}0${suffix}`);
  if (unit === undefined) {
    return undefined;
  }
  const primary = DECIMAL_POINT.test(digits)
    ? sign * Number(digits.replace(/[,'’ ]/g, ''))
    : NaN;
  const alternate = DECIMAL_COMMA.test(digits)
    ? sign * Number(digits.replace(/[.'’ ]/g, '').replace(',', '.'))
    : NaN;
  return Number.isFinite(primary) || Number.isFinite(alternate)
    ? { kind: 'number', primary, alternate, unit }
    : undefined;
}

/** Returns `''` if there is no unit, and undefined if the affixes are other text. */
function parseUnit(prefix: string, suffix: string): string | undefined {
  const leadingUnit = prefix.replace(SIGN_CHARACTERS, '').trim();
  const trailingUnit = suffix.replace(SIGN_CHARACTERS, '').trim();
  if (leadingUnit) {
    return !trailingUnit && isCurrency(leadingUnit) ? leadingUnit : undefined;
  }
  // One letter without a space is a code or a multiplier: 12L, 1990s, 5m.
  const isLetterSuffix = /^[a-z]$/i.test(suffix);
  return !trailingUnit || (isUnit(trailingUnit) && !isLetterSuffix)
    ? trailingUnit
    : undefined;
}

/** Returns 1, -1, or NaN for an invalid combination of signs. */
function parseSign(prefix: string, suffix: string): number {
  const pattern = [prefix, suffix]
    .map(affix => affix.match(SIGN_CHARACTERS)?.join('') ?? '')
    .join('#');
  if (POSITIVE_SIGN.test(pattern)) {
    return 1;
  }
  return NEGATIVE_SIGN.test(pattern) ? -1 : NaN;
}
