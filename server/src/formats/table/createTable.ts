import { roundToPrecision } from '../../rounding';
import type { Table, TableColumn } from '../fileContent';
import type { TableData } from './writeRows';

export interface OutputColumn {
  column: TableColumn;
  isSummable: boolean;
  notes: string[];
}

const MAX_NAME_LENGTH = 200;

/** Adds the name, columns and notes to `data`, which has one column for each of `outputs`. */
export function createTable(
  name: string,
  outputs: OutputColumn[],
  { parquet, rowCount, sums }: TableData,
): Table {
  return {
    name,
    rowCount,
    columns: listColumns(outputs).map((column, index) =>
      outputs[index]?.isSummable
        ? { ...column, sum: roundToPrecision(sums[index] ?? 0) }
        : column,
    ),
    notes: outputs.flatMap(output => output.notes),
    parquet,
  };
}

/** Returns the columns of `outputs`, with unique names. */
export function listColumns(outputs: OutputColumn[]): TableColumn[] {
  const names = deduplicateNames(outputs.map(({ column }) => column.name));
  return outputs.map(({ column }, index) => ({
    ...column,
    name: names[index] ?? '',
  }));
}

/** Appends " 2", " 3" and so on to repeated names. SQL identifiers are case-insensitive. */
function deduplicateNames(names: string[]): string[] {
  const usedNames = new Set<string>();
  return names.map(name => {
    const baseName = name.slice(0, MAX_NAME_LENGTH).toWellFormed();
    let uniqueName = baseName;
    for (let suffix = 2; usedNames.has(uniqueName.toLowerCase()); suffix++) {
      uniqueName = `${baseName} ${suffix}`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}
