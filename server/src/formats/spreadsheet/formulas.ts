import { utils, type CellObject } from '@e965/xlsx';
import { oneLine } from '../reading';
import { Occurrences } from '../table/occurrences';

const COLUMN_SUM =
  /^(?:SUM\(|SUBTOTAL\((?:10)?9[,;])\$?(?<column>[A-Z]+)\$?\d+:\$?\k<column>\$?\d+\)$/;

/** Returns the indexes of rows that sum their own column and have no typed number. */
export function findSumFormulaRows(rows: CellObject[][]): Set<number> {
  const rowIndexes = new Set<number>();
  rows.forEach((row, rowIndex) => {
    if (
      row.some(sumsOwnColumn) &&
      row.every(cell => cell.t !== 'n' || cell.f)
    ) {
      rowIndexes.add(rowIndex);
    }
  });
  return rowIndexes;
}

function sumsOwnColumn(
  { f: formula }: CellObject,
  columnIndex: number,
): boolean {
  return (
    formula !== undefined &&
    COLUMN_SUM.exec(formula)?.groups?.column === utils.encode_col(columnIndex)
  );
}

export function describeUncachedFormulas(rows: CellObject[][]): string[] {
  const formulas = new Occurrences();
  rows.forEach((row, rowIndex) =>
    row.forEach(cell => {
      if (cell.f && (cell.t === 'z' || cell.v === undefined)) {
        formulas.add(rowIndex, oneLine(`=${cell.f}`));
      }
    }),
  );
  return formulas.createNotes(
    'Formulas saved without a result count as empty until the file is saved again in a spreadsheet program',
  );
}
