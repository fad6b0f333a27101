import { extname } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import mime from 'mime';
import { decodeText } from './text/decodeText';
import { isBinary } from './text/decodeTextFile';

export interface DetectedFormat {
  /** The format's usual extension, in lower case. */
  format: string;
  mimeType: string;
}

const GENERIC_MIME_TYPE = 'application/octet-stream';
const TEXT_SAMPLE_BYTES = 8192;

const EXTENSION_ALIASES = new Map(
  Object.entries({
    docm: 'docx',
    gzip: 'gz',
    heif: 'heic',
    htm: 'html',
    jpeg: 'jpg',
    log: 'txt',
    markdown: 'md',
    ndjson: 'jsonl',
    pptm: 'pptx',
    'tar.gz': 'gz',
    text: 'txt',
    tgz: 'gz',
    xhtml: 'html',
    xlsm: 'xlsx',
    apng: 'png',
  }),
);
/** Their signatures are specific enough to override a wrong extension. */
const SIGNATURE_FORMATS = new Set([
  'docx',
  'epub',
  'heic',
  'jpg',
  'odp',
  'ods',
  'odt',
  'pdf',
  'png',
  'pptx',
  'webp',
  'xlsx',
]);
/** Many other formats, such as kmz, use these as containers. */
const CONTAINER_FORMATS = new Set(['gz', 'tar', 'zip']);

export async function detectFormat(
  fileName: string,
  bytes: Buffer,
): Promise<DetectedFormat> {
  const extension = resolveAlias(
    /^\.([a-z\d]{1,16})$/.exec(extname(fileName).toLowerCase())?.[1],
  );
  // file-type throws on some truncated files, which their parser then reports as damaged.
  const signature = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const format = selectFormat(extension, resolveAlias(signature?.ext), bytes);
  return { format, mimeType: getMimeType(format) };
}

function resolveAlias(extension = ''): string {
  return EXTENSION_ALIASES.get(extension) ?? extension;
}

function selectFormat(
  extension: string,
  signatureFormat: string,
  bytes: Buffer,
): string {
  if (
    SIGNATURE_FORMATS.has(signatureFormat) ||
    (CONTAINER_FORMATS.has(signatureFormat) && CONTAINER_FORMATS.has(extension))
  ) {
    return signatureFormat;
  }
  // Many exports named .xls are delimited text, or HTML, which the spreadsheet parser reads.
  if ((extension === 'xls' || extension === '') && !signatureFormat) {
    const sample = decodeText(bytes.subarray(0, TEXT_SAMPLE_BYTES));
    if (!isBinary(sample) && !sample.trimStart().startsWith('<')) {
      return extension === 'xls' ? 'csv' : 'txt';
    }
  }
  return extension || signatureFormat;
}

/** Unregistered formats get a type of their own, so that they never share a format handler. */
function getMimeType(format: string): string {
  const registeredType = mime.getType(format) ?? GENERIC_MIME_TYPE;
  return format && registeredType === GENERIC_MIME_TYPE
    ? `application/x-${format}`
    : registeredType;
}
