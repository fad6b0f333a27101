import type { ColumnMapping } from './columnMapping';
import type { ColumnProfile } from './columnProfile';
import { isCurrency } from './numberAffixes';

/** Removes the sum of each amount column that is adjacent to a column of several currencies. */
export function applyCurrencyColumns(
  mappings: ColumnMapping[],
  profiles: ColumnProfile[],
): ColumnMapping[] {
  const result = [...mappings];
  mappings.forEach((mapping, index) => {
    const { column, sourceIndex } = mapping;
    const values = profiles[sourceIndex]?.spellings.listValues() ?? [];
    const amount = [mappings[index - 1], mappings[index + 1]].find(
      isAmountWithoutCurrency,
    );
    if (amount && values.length > 1 && values.every(isCurrency)) {
      result[index] = { ...mapping, column: { ...column, role: 'unit' } };
      result[mappings.indexOf(amount)] = {
        ...amount,
        isSummable: false,
        notes: [
          ...amount.notes,
          `“${amount.column.name}” mixes currencies (${values.join(', ')}), so it has no single total. Each row’s currency is in “${column.name}”.`,
        ],
      };
    }
  });
  return result;
}

function isAmountWithoutCurrency(mapping: ColumnMapping | undefined): boolean {
  return (
    mapping?.isSummable === true &&
    !mapping.column.unit &&
    !mapping.column.name
      .toUpperCase()
      .split(/[ _()[\]]/)
      .some(isCurrency)
  );
}
