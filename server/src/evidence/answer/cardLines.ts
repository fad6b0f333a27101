import { extractIds } from '../excerpt';
import { MAX_CITED, type ClaimReply } from '../replies';

export interface CardReply {
  title: string;
  claims: ClaimReply[];
}

const MARKDOWN_PREFIX = /^(?:#+ *|[-*] +)/;

/** A model may omit the "#", so an uncited line without a sentence terminator also counts. */
function isHeading(line: string): boolean {
  return (
    /^#+ /.test(line) || (extractIds(line).length === 0 && !/[.。]$/.test(line))
  );
}

/** Groups `lines` into cards: a heading starts a card, and any other line is a claim with [id] marks. */
export function parseCardLines(lines: string[]): CardReply[] {
  let card: CardReply = { title: '', claims: [] };
  const cards = [card];
  const trimmedLines = lines
    .flatMap(line => line.split('\n'))
    .map(line => line.trim())
    .filter(Boolean);
  for (const line of trimmedLines) {
    const text = line.replace(MARKDOWN_PREFIX, '');
    if (!isHeading(line)) {
      card.claims.push({ ids: extractIds(line).slice(0, MAX_CITED), text });
    } else if (card.claims.length === 0) {
      card.title = text;
    } else {
      card = { title: text, claims: [] };
      cards.push(card);
    }
  }
  return cards;
}
