import type { ComponentContent } from '@binnacle/protocol';

export function contentTitle({ type, payload }: ComponentContent): string {
  if (type === 'citations') {
    return 'Sources';
  }
  return type === 'metric' ? payload.label : payload.title;
}
