import type { Cell } from '@binnacle/protocol';
import { readFigures } from '../text/figures';
import type { Amount } from '../text/numbers';

interface Column<Value> {
  header: string;
  cells: Value[];
}

/** Matches "£1,350", "8%" and "45 km", but not "4K", "£10+" or "about 45 km". */
const PLAIN_AMOUNT = /^\p{Sc}?\d[\d.,]*(?:%|(?: [\p{L}\p{Sc}%°²]+){0,2})$/u;

function parseAmount(cell: string, language: string): Amount | undefined {
  const { quantities } = readFigures(cell, language);
  const [quantity] = quantities;
  if (
    !PLAIN_AMOUNT.test(cell) ||
    quantities.length > 1 ||
    quantity?.after !== '' ||
    quantity.readings.length > 1
  ) {
    return undefined;
  }
  const [amount] = quantity.readings;
  // Years, postcodes and versions would change if they were formatted as numbers.
  return amount.unit || amount.value.toLocaleString(language) === cell
    ? amount
    : undefined;
}

/** If all cells are amounts in one unit, converts them to sortable numbers and moves the unit to the header. */
export function convertNumericColumn(
  column: Column<string | null>,
  language: string,
): Column<Cell> {
  const amounts = column.cells.map(cell =>
    cell === null ? null : parseAmount(cell, language),
  );
  const units = new Set(
    amounts.flatMap(amount => (amount ? [amount.unit] : [])),
  );
  if (amounts.includes(undefined) || units.size !== 1) {
    return column;
  }
  const [unit] = units;
  const suffix = unit ? ` (${unit})` : '';
  return {
    header: column.header.endsWith(suffix)
      ? column.header
      : column.header + suffix,
    cells: amounts.map(amount => amount?.value ?? null),
  };
}
