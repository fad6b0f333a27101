import {
  escapeMarkdown,
  type CardPayload,
  type Section,
} from '@binnacle/protocol';
import type { Tile } from './tool';

interface NoticeOptions extends Pick<
  CardPayload,
  'title' | 'action' | 'method'
> {
  key: string;
  section?: Section;
  /** Plain text. Each element of an array is a paragraph. */
  text: string | string[];
}

/** Creates a card that tells the user what is missing from an answer. */
export function createNoticeTile({
  key,
  section = 'notices',
  text,
  ...fields
}: NoticeOptions): Tile {
  const body = [text].flat().map(escapeMarkdown).join('\n\n');
  return {
    key,
    type: 'card',
    section,
    payload: { ...fields, body, tone: 'notice' },
  };
}
