import { isDeepStrictEqual } from 'node:util';
import type { ColumnMapping } from './columnMapping';
import type { Grid } from './grid';
import type { Header } from './header';
import { mapColumns } from './mapColumns';
import { scanRows, scanTable, type TableScan } from './scanTable';
import type { ParsedRow } from './tableProfile';
import type { Notation } from './typedValue';
import { writeRows, type TableData } from './writeRows';

export interface ScannedTable {
  scan: TableScan;
  /** Derived from all rows. */
  mappings: ColumnMapping[];
  /** Set if the rows were written during the scan. */
  data?: TableData;
}

export const SAMPLE_CELLS = 30_000;

/**
 * Scans the table below `header`. A large table is written during its scan, with the mappings
 * of its first rows. That output is discarded if the whole table needs other conversions.
 */
export async function readTable(
  grid: Grid,
  header: Header,
  defaultNumberNotation: Notation,
): Promise<ScannedTable> {
  const columnCount =
    header.labels.length || grid.at(header.dataStartIndex)?.length || 1;
  const sampleEndIndex =
    header.dataStartIndex + Math.ceil(SAMPLE_CELLS / columnCount);
  let scan = scanTable(grid, header, sampleEndIndex);
  const sampleMappings = mapColumns(scan, defaultNumberNotation);
  if (!grid.at(sampleEndIndex)) {
    return { scan, mappings: sampleMappings };
  }

  function* scanAllRows(): Generator<ParsedRow> {
    scan = yield* scanRows(grid, header);
  }
  const data = await writeRows(sampleMappings, scanAllRows());
  const mappings = mapColumns(scan, defaultNumberNotation);
  const isDataValid =
    scan.isInGridOrder &&
    scan.sectionHeadings.size === 0 &&
    isDeepStrictEqual(
      mappings.map(getStorageKey),
      sampleMappings.map(getStorageKey),
    );
  return { scan, mappings, data: isDataValid ? data : undefined };
}

/** The fields of a mapping that determine the stored column. */
function getStorageKey({
  column,
  sourceIndex,
  conversion,
}: ColumnMapping): unknown[] {
  return [column.name, column.type, sourceIndex, conversion];
}
