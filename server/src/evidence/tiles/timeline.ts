import { verifyLabelledValue } from '../check/attribution';
import { citeSentences, idsOf } from '../citation';
import { quoted, settleLabel, type Grounds } from '../claims';
import { distinctBy } from '../lists';
import type { Labels } from '../labels';
import type { EventReply } from '../replies';
import type { Sentence } from '../sentences';
import type { Piece } from '../view';
import { findQuotedDate } from './values';

export interface DatedEvent {
  at: string;
  label: string;
  sentence: Sentence;
}

const MIN_EVENTS = 2;

/** Drops an event whose date is not in its sentence. The sentence replaces a label that fails the check. */
export function settleEvent(reply: EventReply, grounds: Grounds): DatedEvent[] {
  const sentence = grounds.sentences[reply.id - 1];
  const at = sentence && findQuotedDate(sentence, reply.date, grounds.language);
  if (!at) {
    return [];
  }
  const label = settleLabel(reply.label, [sentence], grounds);
  const year = at.slice(0, 4);
  const isValidLabel =
    label && verifyLabelledValue(label, year, [sentence], grounds.language);
  return [
    { at, label: isValidLabel ? label : quoted(sentence).text, sentence },
  ];
}

export function timelineOf(events: DatedEvent[], say: Labels): Piece[] {
  const distinct = distinctBy(events, ({ at, label }) => at + label);
  if (distinct.length < MIN_EVENTS) {
    return [];
  }
  const cited = distinct
    .sort((a, b) => a.at.localeCompare(b.at))
    .map(({ at, label, sentence }) => ({
      at,
      label,
      citations: citeSentences([sentence]),
    }));
  const citations = cited.flatMap(event => event.citations);
  const payload = {
    title: say('dates'),
    items: cited.map(event => ({
      ...event,
      citations: idsOf(event.citations),
    })),
    citations: idsOf(citations),
  };
  return [
    {
      tiles: [{ key: 'timeline', type: 'timeline', section: 'data', payload }],
      citations,
      findings: cited.map(event => ({
        text: `${event.at}: ${event.label}`,
        citations: event.citations,
      })),
    },
  ];
}
