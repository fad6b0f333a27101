import { escapeMarkdown } from '@binnacle/protocol';
import type { Slot, Tile } from '../tool';
import { describeCurrent, describeForecast } from './findings';
import { fullName } from './findPlace';
import type { Outlook } from './outlook';
import type { Wording } from './wording';

export const HEADLINE_SLOT = {
  key: 'headline',
  type: 'card',
  section: 'answer',
  isHeadline: true,
} as const satisfies Slot;

/** States the weather of a single place in words. */
export function buildHeadlineTile(
  { place, period, current, overall }: Outlook,
  wording: Wording,
): Tile {
  const inlineWording = wording.midSentence();
  const sentences = [
    `${wording.dates(period)}: ${describeForecast(overall, inlineWording)}.`,
  ];
  if (period.kind === 'now') {
    const text = describeCurrent(current, inlineWording);
    sentences.unshift(`${text.charAt(0).toUpperCase()}${text.slice(1)}.`);
  }
  const body = escapeMarkdown(sentences.join(' '));
  return {
    ...HEADLINE_SLOT,
    payload: { title: fullName(place), body, tone: 'lead' },
  };
}
