import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** With any other single-byte code page as a candidate, some Windows-1252 files are misdetected. */
const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'utf-32',
  'cp1252',
  'cp932',
  'cp949',
  'gb18030',
];

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  return iconv.decode(bytes, encoding ?? 'utf-8');
}
