import { verifyLabelledValue } from '../check/attribution';
import { figuresOf } from '../check/evidence';
import { citeSentences, idsOf } from '../citation';
import { settleLabel, type Grounds } from '../claims';
import type { FigureReply } from '../replies';
import type { Sentence } from '../sentences';
import { isYear } from '../text/figures';
import { stemWord, termsOf } from '../text/terms';
import type { Piece } from '../view';
import { findQuotedAmount, unitOf, type QuotedAmount } from './values';

const QUALIFIED =
  /\b(?:start(?:s|ing)? (?:at|from)|up to|at least|at most|more than|less than|fewer than|over|under|about|around|roughly|nearly|almost|an estimated|bis zu|mindestens|rund|etwa) \D?\d[\d.,]*(?<![.,])\S?(?<![.,;)])(?: \p{L}+)?/giu;

const CHANGE_PHRASE =
  /\b(?:(?:r[io]sen?|gr[eo]wn?|f[ae]ll(?:en)?|(?:in|de)creased?|raised?|cut|dropped|climbed|jumped)s?(?: \p{L}+){0,3}|up|down) from\b/u;

/** Returns the qualifier of `amount` in `sentence`, such as "Up to" for "up to £7,500". */
function findQualifier(
  amount: QuotedAmount,
  sentence: Sentence,
): string | undefined {
  return sentence.text
    .match(QUALIFIED)
    ?.find(
      phrase =>
        findQuotedAmount(sentence, phrase, sentence.language)?.value ===
        amount.value,
    )
    ?.replace(/ \D?\d.*/, '')
    .replace(/^start.*/i, 'from')
    .replace(/^./, letter => letter.toUpperCase());
}

/** Returns the signed difference for the end value of "rose from £7,000 to £8,200". */
function calculateDelta(
  { quantity, value, unit }: QuotedAmount,
  sentence: Sentence,
): number | undefined {
  const { quantities } = figuresOf(sentence);
  const previous = quantities[quantities.indexOf(quantity) - 1];
  const start = previous?.readings.find(reading => reading.unit === unit);
  const isEndOfChange =
    CHANGE_PHRASE.test(sentence.text) &&
    previous?.before === 'from' &&
    quantity.before === 'to';
  // A difference of percentages is in points, but a delta is shown in the metric's unit.
  return isEndOfChange && start && unit !== '%'
    ? Number((value - start.value).toPrecision(12))
    : undefined;
}

/** True for the label "Floors" and the amount 412 m in "412 m tall, with 88 floors". */
function isCountedByOtherQuantity(
  label: string,
  amount: QuotedAmount,
  sentence: Sentence,
): boolean {
  const labelTerm = termsOf(
    label.replace(/^number of /i, ''),
    sentence.language,
  ).join(' ');
  const counts = figuresOf(sentence).quantities.filter(
    quantity =>
      !isYear(quantity) &&
      quantity.after &&
      stemWord(quantity.after) === labelTerm,
  );
  return counts.length > 0 && !counts.includes(amount.quantity);
}

/** Returns no metric if `reply` fails the check, or its value is only one bound of a range. */
export function buildMetric(reply: FigureReply, grounds: Grounds): Piece[] {
  const sentence = grounds.sentences[reply.id - 1];
  const amount =
    sentence && findQuotedAmount(sentence, reply.value, grounds.language);
  const label = amount && settleLabel(reply.label, [sentence], grounds);
  if (
    !label ||
    !verifyLabelledValue(label, reply.value, [sentence], grounds.language) ||
    isCountedByOtherQuantity(label, amount, sentence) ||
    (amount.quantity.isRangeBound && !CHANGE_PHRASE.test(sentence.text))
  ) {
    return [];
  }
  const citations = citeSentences([sentence]);
  const unit = unitOf(amount, reply.value, sentence);
  const isCalendarYear =
    !unit &&
    isYear(amount.quantity) &&
    sentence.text.includes(String(amount.value));
  const payload = {
    label,
    value: amount.value,
    unit,
    ...(isCalendarYear
      ? { isYear: true }
      : { delta: calculateDelta(amount, sentence) }),
    caption: [
      findQualifier(amount, sentence),
      amount.quantity.period && `Per ${amount.quantity.period}`,
      sentence.source.source,
    ]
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
