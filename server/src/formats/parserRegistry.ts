import type { Parser } from './parser';

/** Parsers are imported on first use, because each has large dependencies. */
const PARSERS: { formats: string[]; load(): Promise<Parser> }[] = [
  {
    formats: ['csv', 'tsv'],
    load: async () => (await import('./csv/readCsv')).readCsv,
  },
  {
    formats: ['json', 'jsonl'],
    load: async () => (await import('./text/readJson')).readJson,
  },
  {
    formats: ['txt', 'md'],
    load: async () => (await import('./text/readText')).readText,
  },
  {
    formats: ['html'],
    load: async () => (await import('./text/readHtmlFile')).readHtmlFile,
  },
  {
    formats: ['pdf'],
    load: async () => (await import('./pdf/readPdfFile')).readPdfFile,
  },
  {
    formats: ['xlsx', 'xls', 'ods'],
    load: async () =>
      (await import('./spreadsheet/readSpreadsheet')).readSpreadsheet,
  },
  {
    formats: ['docx', 'pptx', 'odt', 'odp', 'epub'],
    load: async () =>
      (await import('./office/readOfficeDocument')).readOfficeDocument,
  },
  {
    formats: ['png', 'jpg', 'webp', 'heic'],
    load: async () => (await import('./image/readImage')).readImage,
  },
];

/** Returns undefined for an unsupported format. */
export async function loadParser(format: string): Promise<Parser | undefined> {
  return PARSERS.find(({ formats }) => formats.includes(format))?.load();
}
