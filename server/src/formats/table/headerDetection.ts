import { formatCell, takeRows, type Grid, type Row } from './grid';
import { isLabel, isYear, isYearSequence, parseCell } from './parseCell';

const LOOKAHEAD_ROWS = 5;
const MAX_METADATA_ROWS = 20;

/** True if `row` consists of labels or periods, and the rows below hold numbers or dates under them. */
export function isTypedTableHeader(grid: Grid, row: Row): boolean {
  if (
    row.filledCount < 2 ||
    isMetadataRow(row) ||
    !(hasOnlyLabels(row) || hasPeriodLabels(row))
  ) {
    return false;
  }
  const nextRows = takeRows(grid, row.index + 1, LOOKAHEAD_ROWS).filter(
    next => next.filledCount > 1,
  );
  const labelRowIndex = nextRows.findIndex(hasOnlyLabels);
  const dataRows =
    labelRowIndex < 0 ? nextRows : nextRows.slice(0, labelRowIndex);
  const minRowCount = labelRowIndex < 0 ? 1 : 2;
  return (
    dataRows.length >= minRowCount &&
    dataRows.every(dataRow => dataRow.filledCount < row.filledCount * 2) &&
    row.cells.some((cell, columnIndex) => {
      const kinds = dataRows.map(
        ({ cells }) => parseCell(cells[columnIndex])?.kind,
      );
      const isPeriod = parseCell(cell) !== undefined;
      return (
        ((isLabel(cell) || isPeriod) &&
          kinds.every(kind => kind === 'number')) ||
        (isLabel(cell) && kinds.every(kind => kind === 'date'))
      );
    })
  );
}

/** Returns the row of `sample` at which the table starts, after any title and metadata. */
export function findFirstTableRow(grid: Grid, sample: Row[]): Row | undefined {
  const candidates = sample.filter(row => !isMetadataRow(row));
  const header = candidates.find(row => isTypedTableHeader(grid, row));
  if (header) {
    // An equally wide row directly above means that `header` is a units row or a data row.
    const blockStart = findBlockStart(sample, header);
    const firstRow = candidates.find(
      row => row.index >= blockStart && row.filledCount >= header.filledCount,
    );
    const skippedRows = candidates.filter(row => row.index < blockStart);
    if (!containsTable(skippedRows, header.filledCount)) {
      return firstRow;
    }
    return findFirstWideRow(skippedRows);
  }
  return findFirstWideRow(
    candidates.length > sample.length / 2 ? candidates : sample,
  );
}

/** True if `row` has values of the same kind as those in `rowsBelow`, so it is not a header. */
export function isDataRow(row: Row, rowsBelow: Row[]): boolean {
  const typedCells = row.cells.filter(cell => parseCell(cell));
  if (isYearSequence(typedCells)) {
    return false;
  }
  return row.cells.some((cell, columnIndex) => {
    const cellsBelow = rowsBelow
      .map(({ cells }) => cells[columnIndex])
      .filter(cellBelow => parseCell(cellBelow));
    const kind = parseCell(cell)?.kind;
    const hasSameKind =
      kind !== undefined && kind === parseCell(cellsBelow[0] ?? cell)?.kind;
    return hasSameKind && (!isYear(cell) || cellsBelow.every(isYear));
  });
}

export function hasOnlyLabels(row: Row): boolean {
  return !row.cells.some(cell => parseCell(cell));
}

/** True for "# comment" and "Key:, value" rows. */
export function isMetadataRow({ cells }: Row): boolean {
  const [first = '', second = ''] = cells
    .filter(cell => cell !== '')
    .map(formatCell);
  return (
    (first.endsWith(':') && !second.endsWith(':')) ||
    (first.startsWith('#') && !second)
  );
}

function hasPeriodLabels(row: Row): boolean {
  const typedCells = row.cells.filter(cell => parseCell(cell));
  return (
    isYearSequence(typedCells) ||
    (typedCells.length > 1 &&
      typedCells.every(cell => parseCell(cell)?.kind === 'date'))
  );
}

/** Returns the grid index at which the run of non-blank rows around `row` starts. */
function findBlockStart(sample: Row[], row: Row): number {
  const indexes = new Set(sample.map(({ index }) => index));
  let startIndex = row.index;
  while (indexes.has(startIndex - 1)) {
    startIndex -= 1;
  }
  return startIndex;
}

/** True if `rows` are too many or too wide to be metadata above a table of `columnCount` columns. */
function containsTable(rows: Row[], columnCount: number): boolean {
  const wideRows = rows.filter(
    row => row.filledCount >= Math.max(3, columnCount),
  );
  return (
    wideRows.length > 2 ||
    rows.filter(row => row.filledCount > 1).length > MAX_METADATA_ROWS
  );
}

function findFirstWideRow(rows: Row[]): Row | undefined {
  const widths = rows
    .map(row => row.filledCount)
    .sort((left, right) => left - right);
  const typicalWidth = widths[Math.floor(widths.length * 0.6)] ?? 0;
  return rows.find(row => row.filledCount > typicalWidth / 2);
}
