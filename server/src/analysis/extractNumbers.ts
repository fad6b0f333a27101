import { readFigures } from '../evidence/text/figures';
import type { QueryScope } from './query';

const IDENTIFIER = /\b(q[1-4]|h[12]|p\d\d|co2)\b/gi;

/** The absolute values of the numbers and date parts in `text`, in digits or in words. */
export function extractNumbers(
  text: string,
  language: string = 'en',
): number[] {
  const { quantities, dates } = readFigures(
    text.replaceAll('_', ' ').replace(IDENTIFIER, ' '),
    language,
  );
  return [
    ...quantities.flatMap(({ readings }) =>
      readings.map(({ value }) => Math.abs(value)),
    ),
    ...dates.flat().flatMap(({ year, day }) => [year ?? [], day ?? []].flat()),
  ];
}

/** The numbers that a title or label may contain: the user's, the headers' and `filterNumbers`. */
export function listLabelNumbers(
  { tables, userNumbers }: QueryScope,
  filterNumbers: number[],
): number[] {
  const names = tables
    .flatMap(table => [table, ...table.columns])
    .map(({ name }) => name);
  return [
    ...userNumbers,
    ...filterNumbers,
    ...extractNumbers(names.join('; ')),
  ];
}
