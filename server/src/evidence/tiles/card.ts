import {
  citationMark,
  escapeMarkdown,
  type CardPayload,
} from '@binnacle/protocol';
import { createNoticeTile } from '../../agents/noticeTile';
import type { Finding, Slot } from '../../agents/tool';
import { distinctCitations, idsOf } from '../citation';
import type { Piece } from '../view';

interface CardOptions
  extends Omit<Slot, 'type'>, Pick<CardPayload, 'title' | 'tone' | 'caption'> {
  asList?: boolean;
}

function markdownOf({ text, citations }: Finding): string {
  const marks = idsOf(citations).map(citationMark).join('');
  return `${escapeMarkdown(text)} ${marks}`.trimEnd();
}

/** No findings give no card. */
export function cardOf(
  findings: Finding[],
  { key, section, title, tone, caption, asList }: CardOptions,
): Piece[] {
  if (findings.length === 0) {
    return [];
  }
  const citations = distinctCitations(findings.flatMap(each => each.citations));
  const lines = findings.map(markdownOf);
  const body = asList
    ? lines.map(line => `- ${line}`).join('\n')
    : lines.join(' ');
  const card = { title, body, tone, caption, citations: idsOf(citations) };
  return [
    {
      tiles: [{ key, section, type: 'card', payload: card }],
      citations,
      findings,
    },
  ];
}

export function createNoticePiece(
  paragraphs: string[],
  { key, section, title }: CardOptions,
): Piece {
  return {
    tiles: [createNoticeTile({ key, section, title, text: paragraphs })],
  };
}
