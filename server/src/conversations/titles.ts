import { storable } from '../db/storable';

const SHORT_TITLE_LENGTH = 60;

export function shortenTitle(text: string): string {
  const letters = [...storable(text).replace(/\s+/g, ' ').trim()];
  return letters.length < SHORT_TITLE_LENGTH
    ? letters.join('')
    : `${letters
        .slice(0, SHORT_TITLE_LENGTH - 1)
        .join('')
        .replace(/ \S{0,15}$/, '')}…`;
}
