import type { Finding } from '../agents/tool';
import { checkClaim, checkLabel } from './check/checkClaim';
import { citeSentences } from './citation';
import { pointedAt, withoutIds } from './excerpt';
import type { Labels } from './labels';
import type { ClaimReply } from './replies';
import type { Quote, Sentence } from './sentences';
import { extractKeywords, shareFound } from './text/terms';

/** What one reply of the model is checked against. */
export interface Grounds {
  /** The sentences that the model was shown, in the order of their ids. */
  sentences: Sentence[];
  question: string;
  language: string;
  say: Labels;
}

/** A sentence that may be shown, and the sentences that it rests on. */
export interface Claim<Cited extends Quote = Sentence> {
  text: string;
  sentences: Cited[];
}

/** Claims that share this much of their wording say the same. */
const REPEAT_SHARE = 0.8;
const LEADING_PRONOUN = /^(?:Its?|They|Their|He|His|She|Her) /;

export function tidy(text: string): string {
  return withoutIds(text).replace(/\*\*/g, '').replace(/\s+/g, ' ').trim();
}

/** The model's claim if it passes the check, else the closest sentence that it cited. */
export function settleClaim<Cited extends Quote>(
  reply: ClaimReply,
  { sentences: shown, language }: { sentences: Cited[]; language: string },
): Claim<Cited>[] {
  const sentences = pointedAt(shown, reply.ids);
  const text = tidy(reply.text);
  if (!checkClaim(text, sentences, language)) {
    return [{ text, sentences }];
  }
  const keywords = extractKeywords(text, language);
  const closeness = (quote: Quote): number =>
    shareFound(keywords, new Set(extractKeywords(quote.text, quote.language)));
  return sentences
    .sort((a, b) => closeness(b) - closeness(a))
    .slice(0, 1)
    .map(quoteWithSubject);
}

/** Prefixes the source's title if `sentence` starts with a pronoun, which would refer to the previous claim. */
function quoteWithSubject<Cited extends Quote>(sentence: Cited): Claim<Cited> {
  const claim = quoted(sentence);
  const title = sentence.headings?.[0];
  return title && LEADING_PRONOUN.test(claim.text)
    ? { ...claim, text: `${title}: “${claim.text}”` }
    : claim;
}

export function quoted<Cited extends Quote>(sentence: Cited): Claim<Cited> {
  return { text: withoutIds(sentence.text), sentences: [sentence] };
}

/** The model's title or label, if it passes the check. */
export function settleLabel(
  written: string,
  sentences: Sentence[],
  grounds: Grounds,
): string | undefined {
  const text = tidy(written);
  return checkLabel(text, sentences, grounds) ? undefined : text;
}

/** Leaves out each claim that adds nothing to one before it, or to those in `earlierClaims`. */
export function removeRepeatedClaims<Cited extends Quote>(
  claims: Claim<Cited>[],
  language: string,
  earlierClaims: Claim<Cited>[] = [],
): Claim<Cited>[] {
  const keywordsByClaim = new Map(
    [...earlierClaims, ...claims].map(claim => [
      claim,
      extractKeywords(claim.text, language),
    ]),
  );
  const isRepeat = (claim: Claim<Cited>, earlier: Claim<Cited>): boolean =>
    shareFound(
      keywordsByClaim.get(claim) ?? [],
      new Set(keywordsByClaim.get(earlier)),
    ) >= REPEAT_SHARE &&
    !checkClaim(claim.text, [{ text: earlier.text, language }], language);
  const kept = [...earlierClaims];
  for (const claim of claims) {
    if (!kept.some(earlier => isRepeat(claim, earlier))) {
      kept.push(claim);
    }
  }
  return kept.slice(earlierClaims.length);
}

export function findingOf({ text, sentences }: Claim): Finding {
  return { text, citations: citeSentences(sentences) };
}
