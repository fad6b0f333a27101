import type { FigureReply } from '../../../server/src/evidence/replies';
import { UNITS } from '../../../server/src/evidence/text/units';
import { anyOf } from '../../../server/src/evidence/text/words';
import { capitalise } from '../words';
import type { Line } from './evidencePrompt';

/** A sentence of the form "The Wren weighs 16 kg". */
export interface Measure {
  line: Line;
  subject: string;
  /** What is measured. "Is" and "rose to" name nothing beyond their subject. */
  property?: string;
  value: string;
}

export const AMOUNT = `[$£€¥]?\\d+(?:[.,]\\d+)*(?: (?:million|billion))?(?: ?${anyOf(UNITS.keys())}(?!\\w))?`;

const PROPERTIES: Record<string, string> = {
  cost: 'Cost',
  costs: 'Cost',
  weighs: 'Weight',
  takes: 'Time',
  lasts: 'Duration',
  carries: 'Capacity',
  holds: 'Capacity',
  emits: 'Emits',
  uses: 'Uses',
  earns: 'Earns',
  scores: 'Score',
};

const LINK = `is|are|was|were|reached|stood at|starts? at|(?:now )?makes? up|(?:rises|rose|grows|grew|falls|fell|climbed|jumped)(?: from \\S+)? to`;

const MEASURE = new RegExp(
  `^(?:the |an? |each )?(?<subject>[^,\\d]{3,50}?) ` +
    `(?:(?<verb>${anyOf(Object.keys(PROPERTIES))})|ha(?:s|ve|d) an? (?<noun>[a-z ]+?) of|${LINK}) ` +
    `(?:about |around |already |now |only )?(?<value>${AMOUNT}(?:(?<=\\d) [a-z]{3,}s\\b)?)(?<percentageBase>(?<=%) of [a-z ]+)?`,
  'iu',
);

export function extractMeasures(lines: Line[]): Measure[] {
  return lines.flatMap(line => {
    const {
      subject,
      verb = '',
      noun,
      value,
      percentageBase,
    } = MEASURE.exec(line.text)?.groups ?? {};
    if (
      !subject ||
      !value ||
      /^(?:there|that|this|they)\b|\b(?:would|will|that|to|is|and)\b/i.test(
        subject,
      )
    ) {
      return [];
    }
    const propertyNoun = percentageBase ? `share${percentageBase}` : noun;
    const property = propertyNoun ? capitalise(propertyNoun) : PROPERTIES[verb];
    return { line, subject: capitalise(subject), property, value };
  });
}

/** Returns the first three measures with distinct subjects. */
export function extractFigures(ranked: Line[]): FigureReply[] {
  return extractMeasures(ranked)
    .filter(
      ({ subject }, index, all) =>
        !all
          .slice(0, index)
          .some(other =>
            other.subject.toLowerCase().includes(subject.toLowerCase()),
          ),
    )
    .slice(0, 3)
    .map(({ line, subject, property, value }) => {
      const label = property
        ? `${subject}${property.includes(' ') ? ',' : ''} ${property.toLowerCase()}`
        : subject;
      return {
        id: line.id,
        label: label + (/ in \d{4}\b/.exec(line.text)?.[0] ?? ''),
        value,
      };
    });
}
