import {
  read,
  set_cptable,
  type CellObject,
  type Range,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';
import type { ParsedContent, Table } from '../fileContent';
import { validatePackage } from '../office/validatePackage';
import type { ParserInput } from '../parser';
import { createDamagedProblem, createLockedProblem } from '../problems';
import { oneLine } from '../reading';
import { buildTables } from '../table/buildTables';
import type { RawCell } from '../table/grid';
import { parseCell } from '../table/parseCell';
import { createCellConverter } from './convertCell';
import { describeUncachedFormulas, findSumFormulaRows } from './formulas';

/** A zip package, a compound file, a bare BIFF stream, or XML or HTML after an optional BOM. */
const WORKBOOK_SIGNATURE = /^(?:PK|\xd0\xcf|\t|[\xef\xbb\xbf\xfe\xff\s]*<)/;
const SIGNATURE_BYTES = 256;

// Workbooks from before Excel 97 store text in legacy code pages.
set_cptable(codePages);

/** Returns one part for each non-empty sheet, and the tables of all sheets. */
export async function readSpreadsheet({
  bytes,
}: ParserInput): Promise<ParsedContent> {
  await validatePackage(bytes, 'spreadsheet');
  const workbook = parseWorkbook(bytes);
  const convertCell = createCellConverter(
    Boolean(workbook.Workbook?.WBProps?.date1904),
  );
  const content: ParsedContent = { parts: [], tables: [] };
  for (const [sheetIndex, sheetName] of workbook.SheetNames.entries()) {
    const sheet = workbook.Sheets[sheetName];
    if (!sheet) {
      throw createDamagedProblem('spreadsheet');
    }
    const name = oneLine(sheetName);
    const rows = Array.from(getCells(sheet), (row = []) =>
      Array.from(row, convertCell),
    );
    fillMergedCells(rows, sheet['!merges'] ?? []);
    const { parts, tables, truncated } = await buildTables(name, {
      at: rowIndex => rows[rowIndex],
      sumFormulaIndexes: findSumFormulaRows(getCells(sheet)),
    });
    const sheetNotes = [
      ...(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden
        ? ['This sheet is hidden in the workbook.']
        : []),
      ...describeUncachedFormulas(getCells(sheet)),
    ];
    content.parts.push(
      ...parts
        .filter(({ text }) => text)
        .map(({ text }) => ({ text: `${name}\n${text}` })),
    );
    content.tables.push(
      ...tables.map(table => ({
        ...table,
        notes: [...sheetNotes, ...table.notes],
      })),
    );
    content.truncated ||= truncated;
  }
  // Cover sheets and notes go last, so that the first table holds data.
  content.tables.sort(
    (left, right) => getCoverSheetScore(left) - getCoverSheetScore(right),
  );
  return content;
}

function parseWorkbook(bytes: Buffer): WorkBook {
  // SheetJS would parse any other content as delimited text.
  if (!WORKBOOK_SIGNATURE.test(bytes.toString('latin1', 0, SIGNATURE_BYTES))) {
    throw createDamagedProblem('spreadsheet');
  }
  try {
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
      raw: true,
    });
  } catch (error) {
    const isEncrypted =
      error instanceof Error && /password|encrypt/i.test(error.message);
    throw isEncrypted
      ? createLockedProblem('spreadsheet')
      : createDamagedProblem('spreadsheet');
  }
}

/** Both the rows and their cells are sparse arrays. */
function getCells(sheet: WorkSheet): CellObject[][] {
  return sheet['!data'] ?? [];
}

/** A label or date merged across rows applies to each of them. A number stays in one row, so that it is summed once. */
function fillMergedCells(rows: RawCell[][], merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const cell = rows[start.r]?.[start.c];
    if (
      start.c === end.c &&
      (cell instanceof Date ||
        (typeof cell === 'string' && parseCell(cell)?.kind !== 'number'))
    ) {
      for (const row of rows.slice(start.r + 1, end.r + 1)) {
        row[start.c] = cell;
      }
    }
  }
}

/** Zero for a table that doesn't resemble a cover sheet. */
function getCoverSheetScore({ rowCount, columns }: Table): number {
  const isNarrow = columns.length <= 2;
  if (
    rowCount === 0 ||
    (isNarrow && columns.every(({ type }) => type === 'text'))
  ) {
    return 2;
  }
  return Number(isNarrow && rowCount <= 2);
}
