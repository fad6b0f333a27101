import {
  findFirstColumn,
  formatCell,
  takeRows,
  type Grid,
  type Row,
} from './grid';
import {
  findFirstTableRow,
  hasOnlyLabels,
  isDataRow,
  isMetadataRow,
} from './headerDetection';
import { parseMonthName } from './monthNames';
import { isUnit } from './numberAffixes';
import { Occurrences } from './occurrences';
import { isLabel, isYear, parseCell } from './parseCell';

export interface Header {
  /** Undefined if the table starts with data. */
  row?: Row;
  /** One for each column; possibly empty or repeated. */
  labels: string[];
  /** From a row of units below the labels. */
  units: string[];
  dataStartIndex: number;
  notes: string[];
}

const SAMPLE_ROWS = 100;
const COMMON_LABEL =
  /^(?:amount|cost|count|date|price|qty|quantity|revenue|sales|score|total|value)$/i;
const BRACKETS = /^[([](.*)[)\]]$/;

/** Reads the header of the first table at or after `startIndex`. Returns undefined if only blank rows remain. */
export function readHeader(grid: Grid, startIndex: number): Header | undefined {
  const sample = takeRows(grid, startIndex, SAMPLE_ROWS);
  const firstRow = findFirstTableRow(grid, sample);
  if (!firstRow) {
    return undefined;
  }
  const row = findLabelRow(sample, firstRow);
  if (!row) {
    return {
      labels: [],
      units: [],
      dataStartIndex: firstRow.index,
      notes: [
        ...describePreamble(sample, firstRow),
        'No header row was found, so the columns are numbered.',
      ],
    };
  }
  const rowAbove = sample.find(({ index }) => index === row.index - 1);
  const rowBelow = sample.find(({ index }) => index === row.index + 1);
  const groupRow = rowAbove && isGroupRow(rowAbove, row) ? rowAbove : undefined;
  const unitRow =
    rowBelow && isUnitRow(rowBelow, getNextRow(sample, rowBelow))
      ? rowBelow
      : undefined;
  return {
    row,
    labels: groupRow ? combineLabels(groupRow, row) : row.cells.map(formatCell),
    units:
      unitRow?.cells.map(cell =>
        isLabel(cell) ? formatCell(cell).replace(BRACKETS, '$1') : '',
      ) ?? [],
    dataStartIndex: (unitRow ?? row).index + 1,
    notes: [
      ...describePreamble(sample, groupRow ?? row),
      ...(unitRow
        ? [`Row ${unitRow.index + 1} was read as the columns’ units.`]
        : []),
    ],
  };
}

function getNextRow(sample: Row[], row: Row): Row | undefined {
  return sample[sample.indexOf(row) + 1];
}

function findLabelRow(sample: Row[], firstRow: Row): Row | undefined {
  const secondRow = getNextRow(sample, firstRow);
  if (isDataRow(firstRow, sample.slice(sample.indexOf(firstRow) + 1))) {
    // A header with many empty labels is too narrow to be detected as the first row.
    const rowAbove = sample.find(({ index }) => index === firstRow.index - 1);
    const isTitle =
      rowAbove?.filledCount === 1 &&
      findFirstColumn(rowAbove) <= findFirstColumn(firstRow);
    return rowAbove &&
      !isTitle &&
      hasOnlyLabels(rowAbove) &&
      !isMetadataRow(rowAbove)
      ? rowAbove
      : undefined;
  }
  const thirdRow = secondRow && getNextRow(sample, secondRow);
  if (
    !secondRow ||
    !hasOnlyLabels(secondRow) ||
    isUnitRow(secondRow, thirdRow)
  ) {
    return firstRow;
  }
  const labels = getCellsAboveValues(secondRow, thirdRow);
  // One label alone could be a data row with a word in place of its number.
  const isHeader =
    labels.every(isLabel) &&
    (new Set(labels).size > 1 ||
      labels.some(label => COMMON_LABEL.test(label)));
  return isHeader ? secondRow : firstRow;
}

/** Returns the cells of `row` in the columns where `dataRow` has a number or date. */
function getCellsAboveValues(row: Row, dataRow: Row | undefined): string[] {
  return row.cells
    .filter((_, columnIndex) => parseCell(dataRow?.cells[columnIndex]))
    .map(formatCell);
}

function isUnitRow(row: Row, dataRow: Row | undefined): boolean {
  const texts = getCellsAboveValues(row, dataRow).filter(Boolean);
  // A dash marks a column without a unit.
  const hasOnlyDashes =
    texts.length === row.filledCount && texts.every(text => text === '-');
  return (
    hasOnlyDashes ||
    (hasOnlyLabels(row) &&
      texts.some(text => BRACKETS.test(text) || isUnit(text)))
  );
}

/** Group labels are used only if the labels below them are empty or repeated, or are months below their years. */
function isGroupRow(row: Row, labelRow: Row): boolean {
  const labels = labelRow.cells.map(formatCell);
  const hasDuplicates =
    new Set(labels.filter(Boolean)).size < labelRow.filledCount;
  const fillsEmptyLabel = row.cells.some(
    (cell, columnIndex) => cell !== '' && !labels[columnIndex],
  );
  const hasYearsAboveMonths = row.cells.every(
    (cell, columnIndex) =>
      cell === '' ||
      (isYear(cell) && parseMonthName(labels[columnIndex] ?? '')),
  );
  return (
    row.filledCount > 1 &&
    !isMetadataRow(row) &&
    (hasDuplicates || fillsEmptyLabel || hasYearsAboveMonths)
  );
}

/** A group label applies to each column up to the next group label. */
function combineLabels(groupRow: Row, labelRow: Row): string[] {
  const labels: string[] = [];
  let group = '';
  for (
    let index = 0;
    index < Math.max(groupRow.cells.length, labelRow.cells.length);
    index++
  ) {
    const ownGroup = formatCell(groupRow.cells[index]);
    const label = formatCell(labelRow.cells[index]);
    group = ownGroup || group;
    labels.push(
      label && label !== group ? `${group} ${label}`.trim() : ownGroup,
    );
  }
  return labels;
}

function describePreamble(sample: Row[], firstRow: Row): string[] {
  const preamble = new Occurrences();
  sample
    .filter(row => row.index < firstRow.index)
    .forEach(row => preamble.addRow(row));
  return preamble.createNotes('Not counted, as headings above the table');
}
