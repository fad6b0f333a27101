import { WALL_DATE } from '@binnacle/protocol';
import * as z from 'zod';
import { createNoticeTile } from '../agents/noticeTile';
import type { Output, Tile, View } from '../agents/tool';
import { definePhrases, type Say } from '../model/phrases';
import { withoutFalseClaims, withoutReferences } from './ownWords';

const PHRASES = {
  unchecked: 'Written by the model, and not checked against any source.',
  reply: 'Reply',
  draft: 'Draft: {title}',
  nothingDone: 'This reply changed nothing',
  cannot:
    'Only a tool can save, delete or send something, and it says so itself when it has.',
};
type Labels = Say<keyof typeof PHRASES>;

export const replyPhrasesIn = definePhrases(PHRASES);

const draftText = z.string().overwrite(withoutReferences).trim();
const text = draftText.overwrite(withoutFalseClaims);
const title = text.meta({ maxLength: 80 });

export const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('card'), title, body: text }),
  // In a draft it is the user who speaks, and may well have saved something.
  z.object({ type: z.literal('draft'), title, body: draftText.min(1) }),
  z
    .object({
      type: z.literal('table'),
      title,
      columns: z.array(draftText).min(1).max(6),
      rows: z.array(z.array(text)).min(1),
    })
    .refine(
      ({ columns, rows }) => rows.every(row => row.length <= columns.length),
      'A row has more cells than there are columns.',
    ),
  z.object({
    type: z.literal('timeline'),
    title,
    items: z
      .array(
        z.object({
          at: z.string().regex(WALL_DATE).refine(isRealDate, 'No such date.'),
          label: text,
        }),
      )
      .min(1),
  }),
  z.object({ type: z.literal('cannot') }),
]);
type Part = z.infer<typeof partSchema>;

/** Date rolls 30 February over into March, which shows when it is written out again. */
function isRealDate(at: string): boolean {
  const date = new Date(at.includes('T') ? `${at}Z` : at);
  return String(date.toJSON()).startsWith(at);
}

function createTile(part: Part, index: number, say: Labels): Tile {
  const slot = {
    key: index === 0 ? 'reply' : `reply-${index}`,
    section: 'answer',
  } as const;
  if (part.type === 'cannot') {
    return createNoticeTile({
      ...slot,
      title: say('nothingDone'),
      text: say('cannot'),
    });
  }
  const heading = { title: part.title || say('reply') };
  const caption = say('unchecked');
  switch (part.type) {
    case 'card':
    case 'draft': {
      const named =
        part.type === 'draft' ? { title: say('draft', heading) } : heading;
      return {
        ...slot,
        type: 'card',
        payload: { ...named, body: part.body, tone: 'unchecked' },
      };
    }
    case 'table': {
      const { columns } = part;
      const rows = part.rows.map(row =>
        columns.map((_, column) => row[column] || null),
      );
      return {
        ...slot,
        type: 'table',
        payload: { ...heading, columns, rows, caption },
      };
    }
    case 'timeline':
      return {
        ...slot,
        type: 'timeline',
        payload: { ...heading, items: part.items, caption },
      };
  }
}

function sentencesOf(tile: Tile): string[] {
  if (tile.type === 'timeline') {
    return tile.payload.items.map(({ at, label }) => `${at}: ${label}`);
  }
  return tile.type === 'card' ? [tile.payload.body] : [];
}

export function presentParts(written: Part[], say: Labels): View & Output {
  const kept = written.filter(part => part.type !== 'card' || part.body !== '');
  const parts: Part[] = kept.length > 0 ? kept : [{ type: 'cannot' }];
  const tiles = parts.map((part, index) => createTile(part, index, say));
  return {
    tiles,
    findings: tiles
      .flatMap(sentencesOf)
      .map(sentence => ({ text: sentence, citations: [] })),
    tables: tiles.flatMap(({ type, payload }) =>
      type === 'table'
        ? { name: payload.title, columns: payload.columns, rows: payload.rows }
        : [],
    ),
  };
}
