import { formatCsv, type TablePayload } from '@binnacle/protocol';
import { fileName, type TextFile } from '../../platform/sharing';

export function createCsvFile(
  table: TablePayload,
  rowIndexes: number[],
): TextFile {
  const rows = rowIndexes.map(index => table.rows[index] ?? []);
  return {
    name: fileName(table.title, 'csv'),
    mimeType: 'text/csv',
    text: formatCsv(table.columns, rows),
  };
}
