const ZERO_CODE = '0'.charCodeAt(0);
/** A double holds every integer of this length. */
export const MAX_EXACT_DIGITS = 15;

/** Returns 0 to 9, or -1 if the character at `index` is not an ASCII digit. */
export function getDigit(text: string, index: number): number {
  const digit = text.charCodeAt(index) - ZERO_CODE;
  return digit >= 0 && digit <= 9 ? digit : -1;
}

/** Returns NaN unless `text` consists of ASCII digits. Several times faster than a regular expression and `Number`. */
export function parseInteger(text: string): number {
  let integer = text ? 0 : NaN;
  for (let index = 0; index < text.length; index++) {
    const digit = getDigit(text, index);
    if (digit < 0) {
      return NaN;
    }
    integer = integer * 10 + digit;
  }
  return integer;
}

/** Converts a well-formed unsigned number, which may have group separators and an exponent. */
export function convertDigits(
  digits: string,
  decimalSeparator: '.' | ',',
): number {
  let mantissa = 0;
  let divisor = 0;
  let hasExponent = false;
  for (let index = 0; index < digits.length; index++) {
    const digit = getDigit(digits, index);
    if (digit >= 0) {
      mantissa = mantissa * 10 + digit;
      divisor *= 10;
    } else if (digits[index] === decimalSeparator) {
      divisor = 1;
    } else {
      hasExponent ||= digits[index] === 'e' || digits[index] === 'E';
    }
  }
  // The quotient of two exact integers is correctly rounded, so it equals the result of `Number`.
  if (!hasExponent && digits.length <= MAX_EXACT_DIGITS) {
    return mantissa / (divisor || 1);
  }
  return Number(
    decimalSeparator === '.'
      ? digits.replace(/[,'’ ]/g, '')
      : digits.replace(/[.'’ ]/g, '').replace(',', '.'),
  );
}
