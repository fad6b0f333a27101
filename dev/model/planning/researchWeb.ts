import type { Briefing } from '../briefing';
import { anyWord, keywords, ORDINALS, trimPunctuation } from '../words';
import type { ToolRule } from './toolRule';

const ASKS = anyWord(
  `what['’]?s? who['’]?s? when where which why how tell explain compare research find search
  look history timeline versus vs ^is ^are ^do ^does ^did ^can ^should ^more`,
);
const NEWS = anyWord(
  `news headlines latest recent(ly)? lately happening (?<=what.{1,4})new today(['’]s)? this\\s(week|month)(['’]s)?`,
  'g',
);
const QUESTION_WORDS = anyWord(
  'changed compare explain happened in many much with',
);
const PRONOUN = anyWord('it its they them their');
const ELLIPTICAL_QUESTION =
  /^(?:which (?:one )?is (?:the )?(?:most |more )?\w+|\w+ (?:do|can|should) I \w+|who (?:can )?\w+|how \w+|why|when|where)\W*$/i;
const SUMMARY_WITHOUT_SOURCE = /^summari[sz]e\W*$/i;
const REFERENCE = new RegExp(
  `\\b(?:(${ORDINALS.join('|')}|last) (?:one|point|story|item|result)|(?:about|on|research) (?:that|it|this)\\W*$|more\\W*$)`,
  'i',
);
/** Requests that no research answers, and languages that the rules can't read. */
const BEYOND_RESEARCH =
  /^(please |can you )?(save|delete|remove|send|book|remember|remind|call|buy|order|set|turn|play)\b|^(wie|wer|welche|quel\w*|qu['’]est|¿|cuál|qué|che|hva|hvordan|hur|hoe)(?![a-z])|^[^a-z]*$/iu;
const MAX_QUERY_WORDS = 10;
const MAX_QUERY_LENGTH = 100;
const MAX_TOPIC_WORDS = 6;

function isTopicWord(word: string): boolean {
  return keywords(word) !== '' && !QUESTION_WORDS.test(word);
}

/** Returns the span of `text` from its first topic word to its last. */
function buildQuery(text: string): string {
  const words = trimPunctuation(text.replace(NEWS, ' ')).split(' ');
  const startIndex = Math.max(0, words.findIndex(isTopicWord));
  const candidates = words.slice(startIndex, startIndex + MAX_QUERY_WORDS);
  const queryWords = candidates.slice(
    0,
    candidates.findLastIndex(isTopicWord) + 1,
  );
  return trimPunctuation(queryWords.join(' ').slice(0, MAX_QUERY_LENGTH));
}

/** A short question with a pronoun or without a noun, such as "How tall is it?", continues the previous query. */
function resolveQuery(clause: string, { previous }: Briefing): string {
  const query = buildQuery(clause);
  const previousCall = previous?.calls.find(
    ({ tool }) => tool === 'research.web',
  );
  return previousCall &&
    (PRONOUN.test(clause) || ELLIPTICAL_QUESTION.test(clause)) &&
    clause.split(' ').length <= MAX_TOPIC_WORDS
    ? `${previousCall.queries} ${query}`.slice(0, MAX_QUERY_LENGTH)
    : query;
}

function recencyOf(clause: string): string {
  if (/\btoday\b/i.test(clause)) {
    return 'day';
  }
  if (/\bthis month\b/i.test(clause)) {
    return 'month';
  }
  return clause.match(NEWS) ? 'week' : 'no';
}

export const researchWebRule: ToolRule = {
  tool: 'research.web',

  plan(clause, briefing) {
    if (BEYOND_RESEARCH.test(clause)) {
      return [];
    }
    if (SUMMARY_WITHOUT_SOURCE.test(clause)) {
      return { ask: 'Which link or attached document should I summarise?' };
    }
    if (REFERENCE.test(clause)) {
      return [{ args: { queries: [clause], recent: 'no' }, refersBack: true }];
    }
    const recent = recencyOf(clause);
    const query =
      resolveQuery(clause, briefing) || (recent === 'no' ? '' : 'news');
    const isTopic = clause.split(' ').length <= MAX_TOPIC_WORDS;
    const needsResearch =
      recent !== 'no' || isTopic || ASKS.test(clause) || clause.endsWith('?');
    return query && needsResearch
      ? [{ args: { queries: [query], recent } }]
      : [];
  },

  followUp(fragment, earlier) {
    const query = buildQuery(fragment);
    return query
      ? { ...earlier, queries: [query] }
      : { ...earlier, recent: recencyOf(fragment) };
  },

  derive(draft, findings) {
    const ordinal = REFERENCE.exec(String(draft.queries))?.[1]?.toLowerCase();
    // "Last" isn't listed, and its index of -1 is the last finding.
    const query = buildQuery(
      findings.at(ORDINALS.indexOf(ordinal ?? 'first')) ?? '',
    );
    return query ? { ...draft, queries: [query] } : draft;
  },
};
