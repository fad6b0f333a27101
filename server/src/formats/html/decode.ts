import { decodeBuffer } from 'encoding-sniffer';
import { oneLine, type Reading } from '../reading';

export interface Encoded {
  bytes: Uint8Array;
  /** The charset that the server declared, if any. */
  charset?: string;
}

export function decode({ bytes, charset }: Encoded): string {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: 16_384,
  });
}

/** Plain text, in which a line that was wrapped in mid-sentence is rejoined. */
export function readWebText(encoded: Encoded): Reading {
  const lines = decode(encoded).split(/\n(?![ \t]*\p{Ll})/u);
  return { parts: [{ text: lines.map(oneLine).filter(Boolean).join('\n') }] };
}
