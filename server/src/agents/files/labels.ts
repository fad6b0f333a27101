import { definePhrases } from '../../model/phrases';

export const loadFileLabels = definePhrases({
  notRead: 'Not read',
  partlyRead: 'Partly read',
  unsupported: 'Binnacle can’t read this format yet.',
  noText: 'No text was found in it.',
  overLimit: 'The files are too long to read together. Ask about it by name.',
  truncated: 'It is very long, so only its first part was searched.',
  moreFiles: 'Further files: {count}',
  tables: 'Tables',
  tableSize: '{name}. Rows: {rowCount}. Columns: {columns}.',
  imageNotSeen: 'The picture itself wasn’t looked at. {cause}',
  tooManyImages: 'Ask about it by name.',
});

export type FileLabels = Awaited<ReturnType<typeof loadFileLabels>>;
