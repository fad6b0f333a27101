import { mapColumn, type ColumnMapping } from './columnMapping';
import { applyCurrencyColumns } from './currencyColumn';
import type { TableScan } from './scanTable';
import type { Notation } from './typedValue';

/** Omits columns that have neither a label nor data. */
export function mapColumns(
  { header, profile: { columns }, sectionHeadings }: TableScan,
  defaultNumberNotation: Notation,
): ColumnMapping[] {
  const mappings = columns.flatMap((profile, index) => {
    const label = header.labels[index];
    if (!label && profile.filledCount === 0) {
      return [];
    }
    const name = label || `Column ${index + 1}`;
    return mapColumn(
      { name, index, profile, unit: header.units[index] },
      { columns, defaultNumberNotation },
    );
  });
  return [
    ...applyCurrencyColumns(mappings, columns),
    ...(sectionHeadings.size > 0 ? [mapSectionColumn(columns.length)] : []),
  ];
}

function mapSectionColumn(sourceIndex: number): ColumnMapping {
  return {
    column: { name: 'Section', type: 'text', role: 'section' },
    sourceIndex,
    conversion: { kind: 'text' },
    isSummable: false,
    notes: ['“Section” was added, with the heading above each row.'],
  };
}
