import { fold, phrasePattern } from '../text/words';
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

/** False when the claim takes one side of a pair, and its quotes only the other. */
export function directionHolds(claim: Statement, evidence: Evidence): boolean {
  const claimed = fold(claim.text).replace(DENIED_WORD, '');
  const quoted = fold(evidence.text).replace(DENIED_WORD, '');
  return !OPPOSITES.some(
    sides =>
      sides.some(side => side.test(claimed) && !side.test(quoted)) &&
      sides.some(side => side.test(quoted) && !side.test(claimed)),
  );
}
