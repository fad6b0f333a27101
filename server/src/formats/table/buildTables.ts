import { Problem } from '../../problem';
import type { ParsedContent, Table } from '../fileContent';
import { joinLines } from '../text/joinLines';
import { createTable } from './createTable';
import { formatCell, iterateRows, type Grid } from './grid';
import { readHeader } from './header';
import { readTable, type ScannedTable } from './readTable';
import { iterateDataRows, type TableScan } from './scanTable';
import { splitGrid } from './splitGrid';
import type { Notation } from './typedValue';
import { unpivotTable } from './unpivot';
import { writeRows } from './writeRows';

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
  const scannedTables = (await readTables(grid, defaultNumberNotation)).sort(
    (left, right) => countCells(right.scan) - countCells(left.scan),
  );
  const tableCount = scannedTables.length;
  const tables: Table[] = [];
  for (const [index, scanned] of scannedTables.entries()) {
    const { scan, mappings } = scanned;
    const tableName = index === 0 ? name : `${name} (table ${index + 1})`;
    const layoutNotes = [
      ...(tableCount > 1 ? [describeRange(scan, tableCount)] : []),
      ...scan.header.notes,
      ...scan.notes,
    ];
    const data =
      scanned.data ?? (await writeRows(mappings, iterateDataRows(scan)));
    const table = createTable(tableName, mappings, data);
    const unpivoted = await unpivotTable(tableName, mappings, data);
    for (const output of unpivoted ? [table, unpivoted] : [table]) {
      tables.push({ ...output, notes: [...layoutNotes, ...output.notes] });
    }
  }
  return { ...joinLines(iterateLines(grid)), tables };
}

async function readTables(
  grid: Grid,
  defaultNumberNotation: Notation,
  depth = 0,
): Promise<ScannedTable[]> {
  const tables: ScannedTable[] = [];
  let header = readHeader(grid, 0);
  while (header) {
    if (tables.length >= MAX_TABLES_PER_GRID) {
      throw new Problem(
        'too_large',
        `A sheet holds more than ${MAX_TABLES_PER_GRID} separate tables.`,
        422,
      );
    }
    const table = await readTable(grid, header, defaultNumberNotation);
    const sides = depth < MAX_SPLIT_DEPTH ? splitGrid(table.scan) : undefined;
    if (sides) {
      for (const side of sides) {
        tables.push(
          ...(await readTables(side, defaultNumberNotation, depth + 1)),
        );
      }
    } else {
      tables.push(table);
    }
    header = readHeader(grid, table.scan.endIndex);
  }
  return tables;
}

function countCells({ profile }: TableScan): number {
  return profile.rowCount * profile.columns.length;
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
