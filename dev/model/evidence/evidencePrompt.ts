import { termsOf } from '../../../server/src/evidence/text/terms';
import { lineAfter } from '../briefing';

/** One numbered sentence of a prompt. */
export interface Line {
  id: number;
  text: string;
  terms: Set<string>;
  /** The title of its source. */
  title: string;
  titleTerms: Set<string>;
  heading?: string;
  /** Equal for the lines of one source, or one specialist's findings. */
  group: number;
  isFirstInGroup: boolean;
  isFirstInSection: boolean;
}

export interface EvidencePrompt {
  lines: Line[];
  question: string;
  /** The part of the question that this request is to cover. */
  topic: string;
}

export function parseEvidencePrompt(input: string): EvidencePrompt {
  const lines = input.split('\n\n').flatMap((block, group) => {
    const title = /^# (.*?) \(/m.exec(block)?.[1] ?? '';
    const titleTerms = new Set(termsOf(title, 'en'));
    let heading: string | undefined;
    return [...block.matchAll(/^(?:## (.*)\n)?\[(\d+)\] (.*)/gm)].map(
      ([, sectionHeading, id, text = ''], index, matches): Line => {
        heading = sectionHeading ?? heading;
        const terms = new Set(termsOf(text, 'en'));
        return {
          id: Number(id),
          text,
          terms,
          title,
          titleTerms,
          heading,
          group,
          isFirstInGroup: index === 0,
          isFirstInSection: index > 0 && matches[index - 1]?.[3] === heading,
        };
      },
    );
  });
  const question = lineAfter('Question', input) ?? '';
  const topic = /^Cover only.*?: (.*)/m.exec(input)?.[1] ?? question;
  return { lines, question, topic };
}

/** The groups come in the order of their first items. */
export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => unknown,
): Item[][] {
  return [...new Set(items.map(keyOf))].map(key =>
    items.filter(item => keyOf(item) === key),
  );
}
