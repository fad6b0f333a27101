import { hash } from 'node:crypto';

export function computeSha256Hex(text: string): string {
  return hash('sha256', text);
}
