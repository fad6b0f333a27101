import type { StepContext, View } from '../agents/tool';
import { findingOf } from './claims';
import { withoutIds } from './excerpt';
import { buildPassages, rankPassages, type Passage } from './passages';
import { isProse } from './sentences';
import type { Source } from './source';
import { cardOf } from './tiles/card';
import { ANSWER_SLOT, joinPieces, type Piece } from './view';

/** What a step must find out, and where to look. */
export interface Inquiry {
  /** This step's part of the user's question, such as its search queries. */
  topic: string;
  /** The likeliest first. */
  sources: Source[];
}

export function rankFor(
  { topic, sources }: Inquiry,
  { task, language }: StepContext,
): Passage[] {
  return rankPassages(
    buildPassages(sources, language),
    `${topic} ${task.question}`,
    language,
  );
}

/** The best stretch of prose, quoted under its source's title. */
export function passageCard(ranked: Passage[]): Piece[] {
  for (const { source, sentences: all } of ranked) {
    const sentences = all.filter(isProse);
    if (sentences.length > 0) {
      const text = `“${withoutIds(sentences.map(each => each.text).join(' '))}”`;
      return cardOf([findingOf({ text, sentences })], {
        ...ANSWER_SLOT,
        title: source.title,
        caption: source.source,
      });
    }
  }
  return [];
}

/** What to show before the model has written a word. */
export function bestPassage(inquiry: Inquiry, step: StepContext): View {
  return joinPieces(passageCard(rankFor(inquiry, step)), inquiry.sources);
}
