import { DAY_MS } from '@binnacle/protocol';
import { readBriefing, type Briefing } from './briefing';
import { listMemories } from './memory/recall';
import type { Rule } from './rule';
import { capitalise, sentencesIn, trimPunctuation } from './words';

const SMALL_TALK =
  /^((hi|hello|hey|good (morning|afternoon|evening)|thanks?( you)?|cheers)( there| binnacle)?|how are you|who are you|what can you do)\W*$/i;
const WRITING =
  /^(please |can you )?(write|draft|compose|make|plan|rewrite|reword|shorten|translate)\b|\b(packing|shopping|to-do|check) ?list\b|\bshorter\W*$|\b(joke|poem)\b|\bI pack\b/i;
const NOTE =
  /\bto (?<name>.{1,40}?) (?:saying|to say|that)(?: that)? (?<words>[^]+)/i;
const DATED =
  /\d{4}-\d\d-\d\d|\b(today|tomorrow|(mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;

const NEEDS_A_MODEL = {
  type: 'card',
  title: 'This needs a real model',
  body: 'The stand-in model follows simple rules, in English, and can only arrange words that you give it. Try "Make a packing list: passport, charger and boots". For a real model, set `MODEL_URL` and `MODEL_NAME` in `.env`.',
};

export function isSmallTalk(clause: string): boolean {
  return SMALL_TALK.test(clause);
}

export function wantsWriting(clause: string): boolean {
  return WRITING.test(clause);
}

function greeting({ message }: Briefing): object | undefined {
  const body =
    'Ask me to research a topic, summarise a link or look up the weather.';
  const title = /thank|cheers/i.test(message) ? "You're welcome" : 'Hello';
  return message.split(/[,.!] /).every(isSmallTalk)
    ? { type: 'card', title, body }
    : undefined;
}

function draft({ message }: Briefing): object | undefined {
  const { name, words } = NOTE.exec(message)?.groups ?? {};
  const body = `Hello ${name},\n\n${capitalise(trimPunctuation(words ?? ''))}.\n\nBest wishes`;
  return words ? { type: 'draft', title: `Note to ${name}`, body } : undefined;
}

/** The date of a day named in words, within the coming week. */
function dateOf(day: string, today: string): string {
  const week = Array.from(
    { length: 7 },
    (_, ahead) => new Date(Date.parse(today) + ahead * DAY_MS),
  );
  const date = week.find((each, ahead) =>
    [
      ['Today', 'Tomorrow'][ahead],
      each.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' }),
    ].includes(capitalise(day.toLowerCase())),
  );
  return date?.toISOString().slice(0, 10) ?? day;
}

/** The items after a colon: a timeline if each has a day, and otherwise a table. */
function list({ message, today }: Briefing): object | undefined {
  const [, request, listed] = /([^.?!]{1,80}):\s([^]+)/.exec(message) ?? [];
  if (!request || !listed) {
    return undefined;
  }
  const title = capitalise(
    trimPunctuation(
      request.replace(/^.*\b(make|write|draft)( me)?( an?)?\b/i, ''),
    ),
  );
  const items = listed
    .split(/[,;\n]| and /)
    .map(trimPunctuation)
    .filter(Boolean);
  if (!items.every(item => DATED.test(item))) {
    return {
      type: 'table',
      title,
      columns: ['Item'],
      rows: items.map(item => [capitalise(item)]),
    };
  }
  const events = items.map(item => ({
    at: dateOf(DATED.exec(item)?.[0] ?? today, today),
    label: capitalise(
      trimPunctuation(
        trimPunctuation(item.replace(DATED, '')).replace(/^on | on$/, ''),
      ),
    ),
  }));
  return { type: 'timeline', title, items: events };
}

function shortened({ message, findings }: Briefing): object | undefined {
  const sentences = findings.flatMap(sentencesIn);
  const body = sentences.slice(0, Math.ceil(sentences.length / 2)).join('\n\n');
  return body && /\bshorte[rn]\b/i.test(message)
    ? { type: 'card', title: 'Shorter', body }
    : undefined;
}

export const replyRule: Rule = ({ input }) => {
  const briefing = readBriefing(input);
  const parts = [greeting, listMemories, draft, list, shortened].map(write =>
    write(briefing),
  );
  return { parts: [parts.find(Boolean) ?? NEEDS_A_MODEL] };
};
