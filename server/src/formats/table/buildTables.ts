import { Problem } from '../../problem';
import type { ParsedContent, Table } from '../fileContent';
import { joinLines } from '../text/joinLines';
import { mapColumn, type ColumnMapping } from './columnMapping';
import { applyCurrencyColumns } from './currencyColumn';
import { formatCell, iterateRows, type Grid } from './grid';
import { readHeader } from './header';
import { iterateDataRows, scanTable, type TableScan } from './scanTable';
import { splitGrid } from './splitGrid';
import type { Notation } from './typedValue';
import { unpivotTable } from './unpivot';
import { writeTable } from './writeTable';

const MAX_TABLES_PER_GRID = 100;
/** Each split of side-by-side tables scans their rows again. */
const MAX_SPLIT_DEPTH = 3;

/**
 * Converts raw rows, header included, to typed tables and their searchable text.
 * Of several tables, the largest comes first and is called `name`.
 */
export async function buildTables(
  name: string,
  grid: Grid,
  defaultNumberNotation: Notation = 'primary',
): Promise<ParsedContent> {
  const scans = scanTables(grid).sort(
    (left, right) => countCells(right) - countCells(left),
  );
  const tables: Table[] = [];
  for (const [index, scan] of scans.entries()) {
    const tableName = index === 0 ? name : `${name} (table ${index + 1})`;
    const mappings = mapColumns(scan, defaultNumberNotation);
    const layoutNotes = [
      ...(scans.length > 1 ? [describeRange(scan, scans.length)] : []),
      ...scan.header.notes,
      ...scan.notes,
    ];
    const table = await writeTable(tableName, mappings, iterateDataRows(scan));
    const unpivoted = await unpivotTable(
      tableName,
      mappings,
      iterateDataRows(scan),
    );
    for (const output of unpivoted ? [table, unpivoted] : [table]) {
      tables.push({ ...output, notes: [...layoutNotes, ...output.notes] });
    }
  }
  return { ...joinLines(iterateLines(grid)), tables };
}

function scanTables(grid: Grid, depth = 0): TableScan[] {
  const scans: TableScan[] = [];
  let header = readHeader(grid, 0);
  while (header) {
    if (scans.length >= MAX_TABLES_PER_GRID) {
      throw new Problem(
        'too_large',
        `A sheet holds more than ${MAX_TABLES_PER_GRID} separate tables.`,
        422,
      );
    }
    const scan = scanTable(grid, header);
    const sides = depth < MAX_SPLIT_DEPTH ? splitGrid(scan) : undefined;
    scans.push(
      ...(sides?.flatMap(side => scanTables(side, depth + 1)) ?? [scan]),
    );
    header = readHeader(grid, scan.endIndex);
  }
  return scans;
}

function countCells({ profile }: TableScan): number {
  return profile.rowCount * profile.columns.length;
}

/** Omits columns that have neither a label nor data. */
function mapColumns(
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
    convertCell: formatCell,
    isSummable: false,
    notes: ['“Section” was added, with the heading above each row.'],
  };
}

function describeRange(
  { header, endIndex }: TableScan,
  tableCount: number,
): string {
  return `The sheet holds ${tableCount} separate tables. This one is rows ${header.dataStartIndex + 1} to ${endIndex}.`;
}

function* iterateLines(grid: Grid): Generator<string> {
  for (const { cells } of iterateRows(grid)) {
    const texts = cells.map(formatCell);
    yield texts
      .slice(texts.findIndex(Boolean), texts.findLastIndex(Boolean) + 1)
      .join(' | ');
  }
}
