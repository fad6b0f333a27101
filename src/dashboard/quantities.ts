import { decimalsFor, formatFixed, formatNumber } from '../format';

const YEAR_WORD = /\b(year|yr|jahr|année|año|ano|anno|jaar|rok)\b|год|年/i;
const CURRENCY_SIGN = /^[$£€¥₹₩]$/;
const JOINED_UNIT = /^[%°]?$/;

export function couldBeYear(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 1500 &&
    value <= 2200
  );
}

export function namesYear(label: string): boolean {
  return YEAR_WORD.test(label);
}

export function unitLeads(unit: string): boolean {
  return CURRENCY_SIGN.test(unit);
}

/** "28 kWh", "12%" or "-£40.50". */
export function formatQuantity(value: number, unit: string = ''): string {
  if (unitLeads(unit)) {
    const size = Math.abs(value);
    const sum =
      decimalsFor(size) === 1 ? formatFixed(size, 2) : formatNumber(size);
    return `${value < 0 ? '-' : ''}${unit}${sum}`;
  }
  return formatNumber(value) + (JOINED_UNIT.test(unit) ? unit : ` ${unit}`);
}
