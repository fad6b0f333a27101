import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import type { FileContent, Table } from '../server/src/formats/fileContent';
import { readFile } from '../server/src/formats/readFile';
import { withLockedDatabase } from '../server/src/formats/table/duckdb';

type Content = string | Uint8Array;

export async function parseFile(fileName: string, content: Content) {
  return (await readFile({
    fileName,
    bytes: Buffer.from(content),
  })) as FileContent;
}

export async function parseText(fileName: string, content: Content) {
  const { parts } = await parseFile(fileName, content);
  return parts.map(part => part.text).join('\n');
}

/** Returns the file's first table, with its rows read back from Parquet. */
export async function parseTable(content: Content, fileName = 'data.csv') {
  const table = (await parseFile(fileName, content)).tables[0]!;
  return {
    ...table,
    names: table.columns.map(column => column.name),
    rows: await queryRows(table),
  };
}

export function queryRows({ parquet }: Table) {
  return withLockedDatabase([{ name: 'data', parquet }], async connection =>
    (await connection.runAndReadAll('FROM data')).getRowsJson(),
  );
}

export function createZip(files: Record<string, Content>) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    Buffer.from(content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export function createWorkbook(
  sheets: Record<string, unknown[][]>,
  {
    bookType = 'xlsx',
    date1904 = false,
    merges,
  }: {
    bookType?: BookType;
    date1904?: boolean;
    merges?: WorkSheet['!merges'];
  } = {},
): Buffer {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(
      workbook,
      { ...utils.aoa_to_sheet(rows), '!merges': merges },
      name,
    );
  }
  return write(workbook, { type: 'buffer', bookType });
}

export function createDocx(bodyXml: string) {
  return createZip({
    'word/document.xml': `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
  });
}

/** Draws each row on its own line, with a border around each cell if `hasBorders` is set. */
export function drawText(rows: string[][], hasBorders = false) {
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const [x, y] = [20 + columnIndex * 220, 20 + rowIndex * 56];
      const border = hasBorders
        ? `<rect x="${x}" y="${y}" width="220" height="56" fill="none" stroke="black"/>`
        : '';
      return `${border}<text x="${x + 12}" y="${y + 38}">${text}</text>`;
    }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="760" height="280" font-family="sans-serif" font-size="26">${cells.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}
