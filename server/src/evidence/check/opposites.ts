import { foldText, phrasePattern, extractWords } from '../text/words';
import type { Evidence, Statement } from './evidence';

const OPPOSITES = [
  [
    `rise, rises, rose, risen, rising, increase, increases, increased, increasing, grow, grows,
     grew, grown, growth, climbed, raised, raises, up by, steigt, steigen, stieg, stiegen,
     gestiegen, erhöht`,
    `fall, falls, fell, fallen, falling, decrease, decreases, decreased, decreasing, drop, drops,
     dropped, shrank, reduce, reduces, reduced, lowered, lowers, cut, cuts, down by, sinkt, sinken,
     sank, sanken, gesunken, fiel, gesenkt`,
  ],
  [
    'more than, at least, above, mehr als, mindestens',
    'less than, fewer than, at most, up to, below, weniger als, höchstens, bis zu',
  ],
  ['higher, highest, höher', 'lower, lowest, niedriger'],
  ['larger, largest, bigger, biggest, größer', 'smaller, smallest, kleiner'],
  ['longer, longest, länger', 'shorter, shortest, kürzer'],
  ['faster, fastest, quicker, schneller', 'slower, slowest, langsamer'],
  ['older, oldest', 'younger, youngest, newer, newest'],
  [
    'cheaper, cheapest, billiger, günstiger',
    'dearer, more expensive, most expensive, teurer',
  ],
  ['better, best, besser', 'worse, worst, schlechter'],
  ['maximum', 'minimum'],
  ['before, earlier, bevor', 'after, later, nachdem'],
  ['win, wins, won, gewann', 'lose, loses, lost, verlor'],
  ['profit, profits, gewinn', 'loss, losses, verlust'],
  [
    'open, opens, opened, geöffnet, eröffnet',
    'closes, closed, shut, geschlossen, gesperrt',
  ],
  ['approved, accepted, genehmigt', 'rejected, refused, abgelehnt'],
  [
    'allowed, permitted, legal, erlaubt',
    'banned, forbidden, prohibited, illegal, verboten',
  ],
  ['safe, harmless', 'unsafe, dangerous, harmful'],
  ['guilty, convicted', 'innocent, acquitted'],
].map(sides => sides.map(side => phrasePattern(side)));

/** "Not allowed" is no opposite of "banned"; the negation check weighs those. */
const DENIED_WORD =
  /(?:\bnot|n't|\bno|\bnever|\bnicht) (?:be |been |longer )?\p{L}+/gu;

const NEGATIVE_PREFIX = /^(?:un|im|in|il|ir|dis|non)(?=.{4})/;

/** True if only `words` has a form such as "unsafe", and only `otherWords` has "safe". */
function hasPrefixNegation(words: string[], otherWords: string[]): boolean {
  return words.some(word => {
    const root = word.replace(NEGATIVE_PREFIX, '');
    return (
      root !== word &&
      otherWords.includes(root) &&
      !otherWords.includes(word) &&
      !words.includes(root)
    );
  });
}

/** Fails if `claim` uses one word of an antonym pair and `evidence` only the other. */
export function verifyDirection(claim: Statement, evidence: Evidence): boolean {
  const claimText = foldText(claim.text).replace(DENIED_WORD, '');
  const quotedText = foldText(evidence.text).replace(DENIED_WORD, '');
  const claimWords = extractWords(claimText);
  const quotedWords = extractWords(quotedText);
  if (
    hasPrefixNegation(claimWords, quotedWords) ||
    hasPrefixNegation(quotedWords, claimWords)
  ) {
    return false;
  }
  return !OPPOSITES.some(
    patterns =>
      patterns.some(
        pattern => pattern.test(claimText) && !pattern.test(quotedText),
      ) &&
      patterns.some(
        pattern => pattern.test(quotedText) && !pattern.test(claimText),
      ),
  );
}
