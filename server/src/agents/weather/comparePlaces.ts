import type { Finding, Slot } from '../tool';
import type { Outlook } from './outlook';
import type { Wording } from './wording';

export const COMPARISON_SLOT: Slot = {
  key: 'comparison',
  type: 'card',
  section: 'answer',
};

const CRITERIA = [
  {
    label: 'warmest',
    field: 'high',
    fieldLabel: 'high',
    quantity: 'temperature',
    selectBest: Math.max,
  },
  {
    label: 'driest',
    field: 'precipitation',
    fieldLabel: 'precipitation',
    quantity: 'precipitation',
    selectBest: Math.min,
  },
  {
    label: 'calmest',
    field: 'wind',
    fieldLabel: 'topWind',
    quantity: 'wind',
    selectBest: Math.min,
  },
] as const;

/** Names the best places by each criterion for which all `outlooks` have a value. */
export function comparePlaces(
  outlooks: Outlook[],
  wording: Wording,
): Finding[] {
  if (outlooks.length < 2) {
    return [];
  }
  const inlineWording = wording.midSentence();
  return CRITERIA.flatMap(
    ({ label, field, fieldLabel, quantity, selectBest }) => {
      // Rounded first, so that values displayed as equal count as a tie.
      const values = outlooks.map(({ overall }) =>
        wording.rounded(quantity, overall[field]),
      );
      if (!values.every(value => value !== null)) {
        return [];
      }
      const bestValue = selectBest(...values);
      const text = wording.say(label, {
        places: outlooks
          .filter((_, index) => values[index] === bestValue)
          .map(({ name }) => name)
          .join(' / '),
        figure: wording.measure(
          inlineWording.say(fieldLabel),
          quantity,
          bestValue,
        ),
      });
      return { text, citations: [] };
    },
  );
}
