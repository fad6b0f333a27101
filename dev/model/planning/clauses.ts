import { sentencesIn } from '../words';

const OPENER =
  "what|how|who|when|where|which|why|will|is it|tell|give|show|find|check|look|research|summari[sz]e|compare|forecast|(?:analy[sz]e|chart|plot|total) it|save|add|write|draft|make|(?:the |any )?(?:latest |recent |today's )?(?:weather|news|headlines)";
const SUBJECT = '\\b(?:news|latest|weather|https?)\\b';

/** "And" joins two requests only when a new one opens after it, or each side has its own subject. */
const JOINT = new RegExp(
  [
    '; ',
    ',? (?:and )?then ',
    `(?:,? (?:and|plus)(?: also)?|,) (?=(?:${OPENER})\\b)`,
    `,? and (?<=${SUBJECT}.{0,200})(?=(?:(?! and ).){0,200}${SUBJECT})`,
  ].join('|'),
  'i',
);

/** The separate requests in a message. */
export function clausesIn(message: string): string[] {
  return sentencesIn(message)
    .flatMap(sentence => sentence.split(JOINT))
    .map(clause => clause.replace(/^\s*(and|also|then),? /i, '').trim())
    .filter(Boolean);
}
