import { isAscii } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { chardet } from 'jschardet';

/**
 * The candidates for files without a byte order mark, with their WHATWG labels.
 * Big5 is omitted, because the detector then selects it for one in eight sparsely accented Windows-1252 files.
 */
const ENCODING_LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16-le': 'utf-16le',
  // The detector reports most little-endian tables as big-endian. Windows writes little-endian.
  'utf-16-be': 'utf-16le',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  gb18030: 'gb18030',
};
const SAMPLE_ALIGNMENT = 4096;

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(getSample(bytes), {
    includeEncodings: Object.keys(ENCODING_LABELS),
    compatNames: false,
  });
  return decodeBuffer(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    {
      transportLayerEncodingLabel: ENCODING_LABELS[encoding ?? 'utf-8'],
    },
  );
}

/** Only non-ASCII bytes, and the NULs of UTF-16, distinguish the encodings. The first may be far into the file. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = isAscii(bytes)
    ? bytes.indexOf(0)
    : bytes.findIndex(byte => byte > 0x7f);
  return bytes.subarray(
    index < 0 ? bytes.length : index - (index % SAMPLE_ALIGNMENT),
  );
}
