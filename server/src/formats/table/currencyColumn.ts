import type { ColumnMapping } from './columnMapping';
import type { ColumnProfile } from './columnProfile';
import { isCurrency } from './numberAffixes';
import { separateWords } from './separateWords';

interface CurrencyColumn {
  mapping: ColumnMapping;
  currencies: string[];
}

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_HEADER = /currency|\bccy\b|währung|devise|moneda|moeda|waluta/i;
const AMOUNT_HEADER =
  /amount|price|cost|fee|tax|total$|value|gross|\bnet\b|balance|debit|credit|paid|pay|salary|revenue|sales|spen[dt]|income|expense|profit|budget|betrag|preis|umsatz|saldo|montant|prix|importe|precio/i;
const NON_AMOUNT_HEADER =
  /\b(?:quantity|qty|count|number of|units|items|orders|shares|nights|days|hours|guests|clicks|impressions|views|visits|population|weight|percent|menge|anzahl|cantidad)\b|\b(?:id|no|nr|number|code)\.?$|^(?:year|quarter|month|week|day|age|rating)$|[%#]/i;
export const EXCHANGE_RATE_HEADER =
  /(?:exchange|fx|conversion)[ _]?rate|kurs$|^(?:exchange|fx)$/i;

export function isAmountHeader(name: string): boolean {
  return AMOUNT_HEADER.test(name);
}

/** Marks each column of several currencies as a unit column, and removes the sums of its amounts. */
export function applyCurrencyColumns(
  mappings: ColumnMapping[],
  profiles: ColumnProfile[],
): ColumnMapping[] {
  const currencyColumns = mappings
    .map(mapping => ({
      mapping,
      currencies: profiles[mapping.sourceIndex]?.spellings.listValues() ?? [],
    }))
    .filter(isCurrencyColumn);
  const candidates = mappings.filter(isPossibleAmount);
  const nearestColumns = candidates.map(candidate =>
    findNearestColumn(candidate, currencyColumns),
  );
  const result = [...mappings];
  for (const currencyColumn of currencyColumns) {
    const { mapping, currencies } = currencyColumn;
    const amounts = candidates.filter(
      (_, index) => nearestColumns[index] === currencyColumn,
    );
    if (currencies.length === 1 || amounts.length === 0) {
      continue;
    }
    result[mappings.indexOf(mapping)] = {
      ...mapping,
      column: { ...mapping.column, role: 'unit' },
      notes: [
        ...mapping.notes,
        `“${mapping.column.name}” has several currencies (${currencies.join(', ')}), so amounts have no single total.`,
      ],
    };
    for (const amount of amounts) {
      result[mappings.indexOf(amount)] = { ...amount, isSummable: false };
    }
  }
  return result;
}

function isCurrencyColumn({
  mapping: { column },
  currencies,
}: CurrencyColumn): boolean {
  return (
    column.type === 'text' &&
    currencies.length > 0 &&
    (CURRENCY_HEADER.test(column.name) ||
      currencies.every(text => isCurrency(text) || CURRENCY_CODES.has(text)))
  );
}

/** An unknown header counts as an amount: a count per currency is still correct, unlike a sum across currencies. */
function isPossibleAmount(mapping: ColumnMapping): boolean {
  const words = separateWords(mapping.column.name);
  return (
    isNumberWithoutUnit(mapping) &&
    !EXCHANGE_RATE_HEADER.test(words) &&
    (isAmountHeader(words) || !NON_AMOUNT_HEADER.test(words))
  );
}

/** Of two equally near columns, returns the one with more currencies. */
function findNearestColumn(
  amount: ColumnMapping,
  currencyColumns: CurrencyColumn[],
): CurrencyColumn | undefined {
  return currencyColumns.toSorted(
    (left, right) =>
      getDistance(amount, left) - getDistance(amount, right) ||
      right.currencies.length - left.currencies.length,
  )[0];
}

function getDistance(
  amount: ColumnMapping,
  { mapping }: CurrencyColumn,
): number {
  return Math.abs(amount.sourceIndex - mapping.sourceIndex);
}

function isNumberWithoutUnit({ isSummable, column }: ColumnMapping): boolean {
  return (
    isSummable &&
    !column.unit &&
    !column.name
      .toUpperCase()
      .split(/[ _()[\]]/)
      .some(isCurrency)
  );
}
