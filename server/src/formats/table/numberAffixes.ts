import { memoize } from './memoize';
import type { Assumption } from './typedValue';

/** The meaning of the text before and after a number's digits. */
interface Affixes {
  /** Empty if there is no unit. */
  unit: string;
  /** 1, -1, or NaN for an invalid combination of signs. */
  sign: number;
  /** A suffix for `Number`, such as "e3", or empty. */
  exponent: string;
  assumption?: Assumption;
}

export const NO_AFFIXES: Affixes = { unit: '', sign: 1, exponent: '' };

const CURRENCY =
  /^(?:[A-Z]{0,2}\p{Sc}|USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|CNY|RMB|HKD|SGD|INR|KRW|SEK|NOK|DKK|PLN|CZK|HUF|RON|TRY|RUB|UAH|BRL|MXN|ZAR|AED|ILS|THB|IDR|kr\.?|Fr\.|Rs\.?|Rp|zł|Kč|Ft|TL|lei|руб\.?|р\.|грн\.?|лв\.?|円|元|원)$/u;
const MEASUREMENT_UNIT =
  /^(?:[%‰]|[mk]?g|t|lbs?|oz|[mck]?m[²³]?|mi|ft|m?[lL]|m?s|secs?|mins?|h|hrs?|hours?|days?|[kM]?Wh?|[kKMGT]B|kcal|km\/h|mph|°[CF]?|pcs|units?)$/u;

/** Shift-JIS and EUC-KR store their currency sign as a backslash, and Ł in Windows-1250 is £ in 1252. */
const LEGACY_CURRENCY_SIGNS = new Map([
  ['\\', ''],
  ['Ł', '£'],
]);
const EXPONENTS = new Map([
  ['', ''],
  ['k', 'e3'],
  ['m', 'e6'],
  ['bn', 'e9'],
]);

const SIGN_CHARACTERS = /[-−–▲△+()]/g;
// `#` stands for the digits.
const NEGATIVE_SIGN = /^(?:[-−–▲△]#|#[-−]|\(#\))$/;
const POSITIVE_SIGN = /^\+?#$/;
/** The dash in "45,-" stands for zero cents. */
const ZERO_CENTS = /^[.,][-–—]{1,2}/;
const LEDGER_SIDE = / ?(?:(?<debit>D[Rr])|C[Rr])\.?$/;

export function isCurrency(unit: string): boolean {
  return CURRENCY.test(unit);
}

export function isUnit(text: string): boolean {
  return isCurrency(text) || MEASUREMENT_UNIT.test(text);
}

/**
 * Takes a number whose digits are replaced by one zero, so that a column has few
 * distinct inputs. Returns undefined if the affixes are other text.
 */
export const parseAffixes = memoize((template: string): Affixes | undefined => {
  const [prefix = '', fullSuffix = ''] = template.split('0');
  const suffix = fullSuffix.replace(ZERO_CENTS, '').replace(LEDGER_SIDE, '');
  const scale = parseScale(prefix, suffix);
  const assumption = getSignAssumption(prefix, fullSuffix);
  const sign = parseSign(prefix, suffix);
  return (
    scale && {
      ...scale,
      sign: assumption === 'debit' ? -Math.abs(sign) : sign,
      assumption,
    }
  );
});

function getSignAssumption(
  prefix: string,
  suffix: string,
): Assumption | undefined {
  const side = LEDGER_SIDE.exec(suffix);
  if (side) {
    return side.groups?.debit ? 'debit' : 'credit';
  }
  return /[▲△]/.test(prefix) ? 'triangle_sign' : undefined;
}

function parseScale(
  prefix: string,
  suffix: string,
): Pick<Affixes, 'unit' | 'exponent'> | undefined {
  const leadingText = prefix.replace(SIGN_CHARACTERS, '').trim();
  const trailingText = suffix.replace(SIGN_CHARACTERS, '').trim();
  if (leadingText) {
    const unit = isCurrency(leadingText)
      ? leadingText
      : LEGACY_CURRENCY_SIGNS.get(leadingText);
    const exponent = EXPONENTS.get(trailingText.toLowerCase());
    return unit === undefined || exponent === undefined
      ? undefined
      : { unit, exponent };
  }
  // Without a currency, one attached letter may be a code: 12L, 1990s, 5m.
  const isLetterSuffix = /^[a-z]$/i.test(suffix);
  return !trailingText || (isUnit(trailingText) && !isLetterSuffix)
    ? { unit: trailingText, exponent: '' }
    : undefined;
}

function parseSign(prefix: string, suffix: string): number {
  const pattern = [prefix, suffix]
    .map(affix => affix.match(SIGN_CHARACTERS)?.join('') ?? '')
    .join('#');
  if (POSITIVE_SIGN.test(pattern)) {
    return 1;
  }
  return NEGATIVE_SIGN.test(pattern) ? -1 : NaN;
}
