import { escapeMarkdown, type CardPayload } from '@binnacle/protocol';
import type { Tile } from '../agents/tool';
import { definePhrases, type Say } from '../model/phrases';

const PHRASES = {
  remembered: 'Remembered',
  forgotten: 'Forgotten',
  replacement: '{text} (instead of “{previous}”)',
  open: 'Open Memory',
  offTitle: 'Memory is off',
  off: 'Nothing was remembered. Turn memory on to keep this for later conversations.',
  enable: 'Turn on memory',
  fullTitle: 'Memory is full',
  full: 'This wasn’t remembered. Delete some memories to make room.',
};
export type MemoryLabels = Say<keyof typeof PHRASES>;

export const loadMemoryLabels = definePhrases(PHRASES);

export interface StoredFact {
  text: string;
  /** The text of the memory that it replaced. */
  previous?: string;
}

function createTile(key: string, payload: CardPayload): Tile {
  return { key, type: 'card', section: 'notices', payload };
}

export function createRememberedCard(
  facts: StoredFact[],
  translate: MemoryLabels,
): Tile {
  const lines = facts.map(({ text, previous }) =>
    previous ? translate('replacement', { text, previous }) : text,
  );
  return createTile('remembered', {
    title: translate('remembered'),
    body: [...new Set(lines)].map(escapeMarkdown).join('\n\n'),
    action: { kind: 'open_memory', label: translate('open') },
  });
}

export function createForgottenCard(
  texts: string[],
  translate: MemoryLabels,
): Tile {
  return createTile('forgotten', {
    title: translate('forgotten'),
    body: [...new Set(texts)].map(escapeMarkdown).join('\n\n'),
    action: { kind: 'open_memory', label: translate('open') },
  });
}

export function createMemoryOffCard(translate: MemoryLabels): Tile {
  return createTile('memory-off', {
    title: translate('offTitle'),
    body: escapeMarkdown(translate('off')),
    tone: 'notice',
    action: { kind: 'enable_memory', label: translate('enable') },
  });
}

export function createMemoryFullCard(translate: MemoryLabels): Tile {
  return createTile('memory-full', {
    title: translate('fullTitle'),
    body: escapeMarkdown(translate('full')),
    tone: 'notice',
    action: { kind: 'open_memory', label: translate('open') },
  });
}
