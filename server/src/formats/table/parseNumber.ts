import {
  convertDigits,
  getDigit,
  MAX_EXACT_DIGITS,
  parseInteger,
} from './digits';
import { NO_AFFIXES, parseAffixes } from './numberAffixes';
import { createValue, type TypedValue } from './typedValue';

const PHONE_NUMBER = /^\+\d{10,}$/;
/** A fast rejection of words, dates and times. No currency prefix has four letters. */
const NON_NUMBER = /^(?:[A-Za-zÀ-ÿ]{4}|\d+[-/:]\d)/;
/** The start of ".5", but not the end of "Fr.". */
const LEADING_SEPARATOR = /(?<!\p{L})[.,]$/u;
// Groups of two digits are Indian notation: 12,34,567.
const DECIMAL_POINT =
  /^(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?(?:[eE][-+]?\d+)?$/;
const DECIMAL_COMMA =
  /^(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,\d+)?(?:[eE][-+]?\d+)?$/;

/** True for leading zeros, more digits than a double holds, or an international phone number. */
export function isIdentifier(text: string): boolean {
  if (text[0] === '+') {
    return PHONE_NUMBER.test(text);
  }
  const maxLength = text[0] === '0' ? 1 : MAX_EXACT_DIGITS;
  return text.length > maxLength && !Number.isNaN(parseInteger(text));
}

/** The fast path of `parseNumber`, for text that has only digits. */
export function parsePlainInteger(text: string): TypedValue | undefined {
  const integer = parseInteger(text);
  return Number.isNaN(integer) || isIdentifier(text)
    ? undefined
    : createValue('number', integer, integer);
}

/** Parses `text` with a decimal point (`primary`) and with a decimal comma (`alternate`). */
export function parseNumber(text: string): TypedValue | undefined {
  if (NON_NUMBER.test(text)) {
    return undefined;
  }
  const startIndex = findDigitsStart(text);
  const endIndex = findDigitsEnd(text);
  if (startIndex >= endIndex || isIdentifier(text)) {
    return undefined;
  }
  const digits = text.slice(startIndex, endIndex);
  const allowsPoint = DECIMAL_POINT.test(digits);
  const allowsComma = DECIMAL_COMMA.test(digits);
  if (!allowsPoint && !allowsComma) {
    return undefined;
  }
  const affixes =
    digits.length === text.length
      ? NO_AFFIXES
      : parseAffixes(`${text.slice(0, startIndex)}0${text.slice(endIndex)}`);
  if (!affixes) {
    return undefined;
  }
  const { unit, sign, exponent, assumption } = affixes;
  const scaled = digits + exponent;
  const primary = allowsPoint ? sign * convertDigits(scaled, '.') : NaN;
  const alternate = allowsComma ? sign * convertDigits(scaled, ',') : NaN;
  return Number.isFinite(primary) || Number.isFinite(alternate)
    ? createValue('number', primary, alternate, assumption, unit)
    : undefined;
}

function findDigitsStart(text: string): number {
  let index = 0;
  while (index < text.length && getDigit(text, index) < 0) {
    index += 1;
  }
  const previous = index > 0 ? text[index - 1] : '';
  const followsSeparator = previous === '.' || previous === ',';
  return followsSeparator && LEADING_SEPARATOR.test(text.slice(0, index))
    ? index - 1
    : index;
}

function findDigitsEnd(text: string): number {
  let index = text.length;
  while (index > 0 && getDigit(text, index - 1) < 0) {
    index -= 1;
  }
  return index;
}
