import type { ColumnType } from '../formats/fileContent';
import { parseMonthIndex } from '../forecast/periodLabels';
import { getColumnUnit, isCurrency } from './columnUnits';

export interface ColumnFacts {
  name: string;
  type: ColumnType;
  unit?: string;
  minimum: string | null;
  maximum: string | null;
  frequentValues: string[];
}

export const YEAR_HEADER =
  /(?<!\p{L})(year|yr|date|period|jahr|année|año|ano|anno|jaar|år|rok|год|年)(?!\p{L})/iu;
const IDENTIFIER_HEADER =
  /(?<!\p{L})(id|no|nr|code|zip|postcode|phone|sku)\.?$|\p{L}[ _]number$|^#$/iu;
const MONEY_HEADER =
  /amount|revenue|sales|cost|spen[dt]|income|expense|profit|(paid|money)[ _](in|out)|^(debit|credit)s?( *[([]|$)|withdrawal|deposit|ausgabe|einnahme|betrag|umsatz|kosten|montant|importe/i;
const QUANTITY_HEADER =
  /total|quantity|qty|units|\bcount\b|orders|visit|hours|usage|wh\b|menge|anzahl|cantidad/i;
const NON_ADDITIVE_HEADER =
  /(?<!\p{L})(price|rate|ratio|rating|score|age|temp\w*|average|avg|mean|median|per|balance|reading|weight|height|length|width|index|lat\w*|long?(itude)?)(?!\p{L})/iu;

export function isYearColumn(name: string, values: number[]): boolean {
  return (
    YEAR_HEADER.test(name) &&
    values.every(
      value => Number.isInteger(value) && value >= 1500 && value < 2200,
    )
  );
}

export function isIdentifierColumn(name: string): boolean {
  return IDENTIFIER_HEADER.test(name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
}

export function containsYears({
  name,
  type,
  minimum,
  maximum,
}: ColumnFacts): boolean {
  return (
    type === 'number' && isYearColumn(name, [Number(minimum), Number(maximum)])
  );
}

export function containsDates({ type }: ColumnFacts): boolean {
  return type === 'date' || type === 'datetime';
}

export function containsMonthNames({ frequentValues }: ColumnFacts): boolean {
  return (
    frequentValues.length > 0 &&
    frequentValues.every(value => parseMonthIndex(value) !== undefined)
  );
}

/** False for prices, rates and levels, whose sum has no meaning. */
export function isAdditive(column: ColumnFacts): boolean {
  return (
    !NON_ADDITIVE_HEADER.test(column.name) &&
    !/[%°]/.test(getColumnUnit(column) ?? '')
  );
}

export function containsMoney(column: ColumnFacts): boolean {
  return (
    isAdditive(column) &&
    (MONEY_HEADER.test(column.name) || isCurrency(getColumnUnit(column)))
  );
}

/** Whether the header or unit shows that a sum is meaningful. `isAdditive` only assumes so. */
export function containsAmounts(column: ColumnFacts): boolean {
  return (
    containsMoney(column) ||
    (isAdditive(column) && QUANTITY_HEADER.test(column.name))
  );
}

/** The number columns that hold measurements, with totals, money and other amounts first. */
export function listMeasures<Column extends ColumnFacts>(
  columns: Column[],
): Column[] {
  const getPriority = (column: Column): number =>
    [
      containsAmounts(column),
      containsMoney(column),
      /total/i.test(column.name),
    ].filter(Boolean).length;
  return columns
    .filter(
      column =>
        column.type === 'number' &&
        column.minimum !== null &&
        !containsYears(column),
    )
    .filter(
      ({ name }) =>
        !isIdentifierColumn(name) &&
        !/^(month|week|day|quarter|period)$/i.test(name),
    )
    .sort((a, b) => getPriority(b) - getPriority(a));
}
