import { SSF, type CellObject } from '@e965/xlsx';
import { roundToPrecision } from '../../rounding';
import type { RawCell } from '../table/grid';
import { convertSerialDate } from '../table/parseDate';

type NumberConverter = (value: number) => RawCell;

const DATE_1904_OFFSET_DAYS = 1462;
/** Quoted text, escaped or padding characters, and colour, locale or condition sections. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi;
const CURRENCY_SECTION = /\[\$([^\]-]*)[^\]]*\]/g;
const ELAPSED_HOURS = /\[h+\]/i;
const ZERO_PADDED = /^00[0 -]*$/;

/** Returns a function that converts a cell's stored value according to its number format. */
export function createCellConverter(
  uses1904Dates: boolean,
): (cell?: CellObject) => RawCell {
  const convertersByFormat = new Map<string, NumberConverter>();
  return cell => {
    if (cell?.t === 'e') {
      return cell.w ?? '#ERROR!';
    }
    if (cell?.t === 'z') {
      return undefined;
    }
    if (typeof cell?.v !== 'number' || typeof cell.z !== 'string') {
      return cell?.v;
    }
    const convertNumber =
      convertersByFormat.get(cell.z) ??
      createNumberConverter(cell.z, uses1904Dates);
    convertersByFormat.set(cell.z, convertNumber);
    return convertNumber(cell.v);
  };
}

function createNumberConverter(
  format: string,
  uses1904Dates: boolean,
): NumberConverter {
  const pattern = format.replace(FORMAT_LITERAL, '');
  if (ELAPSED_HOURS.test(pattern)) {
    return days => ({ value: roundToPrecision(days * 24), unit: 'h' });
  }
  if (SSF.is_date(format)) {
    const isTimeOnly = /[hs]/i.test(pattern) && !/[dy]/i.test(pattern);
    const offsetDays = uses1904Dates ? DATE_1904_OFFSET_DAYS : 0;
    return isTimeOnly
      ? formatDuration
      : value => new Date(convertSerialDate(value + offsetDays));
  }
  if (pattern.includes('%')) {
    return value => ({ value: roundToPrecision(value * 100), unit: '%' });
  }
  if (ZERO_PADDED.test(pattern)) {
    return value => SSF.format(format, value);
  }
  const unit = /\p{Sc}/u.exec(format.replace(CURRENCY_SECTION, '$1'))?.[0];
  return value => (unit ? { value, unit } : value);
}

function formatDuration(days: number): string {
  return (days < 0 ? '-' : '') + SSF.format('[hh]:mm:ss', Math.abs(days));
}
