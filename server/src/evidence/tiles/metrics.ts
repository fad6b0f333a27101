import { citeSentences, idsOf } from '../citation';
import { settleLabel, type Grounds } from '../claims';
import type { FigureReply } from '../replies';
import type { Sentence } from '../sentences';
import { isYear } from '../text/figures';
import type { Piece } from '../view';
import { amountIn, unitOf, type QuotedAmount } from './values';

const QUALIFIED =
  /\b(?:up to|at least|at most|more than|less than|fewer than|over|under|about|around|roughly|nearly|almost|an estimated|bis zu|mindestens|rund|etwa) \D?\d[\d.,]*(?<![.,])\S?(?<![.,;)])(?: \p{L}+)?/giu;

/** "Up to £7,500" is not £7,500, so such words stay with their figure. */
function qualifierOf(
  amount: QuotedAmount,
  sentence: Sentence,
): string | undefined {
  const phrase = sentence.text
    .match(QUALIFIED)
    ?.find(
      each =>
        amountIn(sentence, each, sentence.language)?.value === amount.value,
    );
  return phrase
    ?.replace(/ \D?\d.*/, '')
    .replace(/^./, first => first.toUpperCase());
}

export function metricOf(reply: FigureReply, grounds: Grounds): Piece[] {
  const sentence = grounds.sentences[reply.id - 1];
  const amount = sentence && amountIn(sentence, reply.value, grounds.language);
  const label = amount && settleLabel(reply.label, [sentence], grounds);
  if (!label) {
    return [];
  }
  const citations = citeSentences([sentence]);
  const unit = unitOf(amount, reply.value, sentence);
  const readsAsYear =
    !unit &&
    isYear(amount.quantity) &&
    sentence.text.includes(String(amount.value));
  const payload = {
    label,
    value: amount.value,
    unit,
    ...(readsAsYear && { isYear: true }),
    caption: [qualifierOf(amount, sentence), sentence.source.source]
      .filter(Boolean)
      .join(' · '),
    citations: idsOf(citations),
  };
  const key = `figure-${payload.citations[0]}-${amount.value}`;
  return [
    {
      tiles: [{ key, type: 'metric', section: 'numbers', payload }],
      citations,
    },
  ];
}
