import { escapeMarkdown } from '@binnacle/protocol';
import { createNoticeTile } from '../agents/noticeTile';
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

function createChangeCard(
  key: 'remembered' | 'forgotten',
  lines: string[],
  getLabel: MemoryLabels,
): Tile {
  return {
    key,
    type: 'card',
    section: 'notices',
    payload: {
      title: getLabel(key),
      body: [...new Set(lines)].map(escapeMarkdown).join('\n\n'),
      action: { kind: 'open_memory', label: getLabel('open') },
    },
  };
}

export function createRememberedCard(
  facts: StoredFact[],
  getLabel: MemoryLabels,
): Tile {
  const lines = facts.map(({ text, previous }) =>
    previous ? getLabel('replacement', { text, previous }) : text,
  );
  return createChangeCard('remembered', lines, getLabel);
}

export function createForgottenCard(
  texts: string[],
  getLabel: MemoryLabels,
): Tile {
  return createChangeCard('forgotten', texts, getLabel);
}

export function createMemoryOffCard(getLabel: MemoryLabels): Tile {
  return createNoticeTile({
    key: 'memory-off',
    title: getLabel('offTitle'),
    text: getLabel('off'),
    action: { kind: 'enable_memory', label: getLabel('enable') },
  });
}

export function createMemoryFullCard(getLabel: MemoryLabels): Tile {
  return createNoticeTile({
    key: 'memory-full',
    title: getLabel('fullTitle'),
    text: getLabel('full'),
    action: { kind: 'open_memory', label: getLabel('open') },
  });
}
