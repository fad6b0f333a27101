import type { ColumnMapping } from './columnMapping';
import type { ColumnProfile } from './columnProfile';
import { isCurrency } from './numberAffixes';

interface CurrencyColumn {
  mapping: ColumnMapping;
  currencies: string[];
}

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_HEADER = /currency|\bccy\b|währung|devise|moneda|moeda|waluta/i;
const AMOUNT_HEADER =
  /amount|price|cost|fee|tax|total|value|gross|\bnet\b|balance|debit|credit|paid|pay|salary|revenue|sales|spen[dt]|income|expense|profit|budget|betrag|preis|umsatz|saldo|montant|prix|importe|precio/i;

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
  const result = [...mappings];
  for (const amount of listAmounts(mappings, currencyColumns)) {
    const nearest = findNearestColumn(amount, currencyColumns);
    if (nearest && nearest.currencies.length > 1) {
      const { mapping, currencies } = nearest;
      result[mappings.indexOf(mapping)] = {
        ...mapping,
        column: { ...mapping.column, role: 'unit' },
      };
      result[mappings.indexOf(amount)] = {
        ...amount,
        isSummable: false,
        notes: [
          ...amount.notes,
          `“${amount.column.name}” mixes currencies (${currencies.join(', ')}), so it has no single total. Each row’s currency is in “${mapping.column.name}”.`,
        ],
      };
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

/** The number columns that are named as money or adjoin a currency column. If none is so named, all of them. */
function listAmounts(
  mappings: ColumnMapping[],
  currencyColumns: CurrencyColumn[],
): ColumnMapping[] {
  const hasAmountHeader = ({ column }: ColumnMapping): boolean =>
    column.type === 'number' && AMOUNT_HEADER.test(column.name);
  const candidates = mappings.filter(isNumberWithoutUnit);
  return mappings.some(hasAmountHeader)
    ? candidates.filter(
        candidate =>
          hasAmountHeader(candidate) ||
          currencyColumns.some(column => getDistance(candidate, column) === 1),
      )
    : candidates;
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
