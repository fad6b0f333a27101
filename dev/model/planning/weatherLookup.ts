import { findHomeTown, parseMemories } from '../memory/recall';
import { anyWord, keywords, MONTHS, trimPunctuation } from '../words';
import type { ToolRule } from './toolRule';

const TOOL = 'weather.lookup';
const MAX_PLACES = 6;

const CONDITIONS = `rain(ing|y)? snow(ing|y)? sunny sunnier wind(y|ier)? warm(er)? cold(er)? hot(ter)?
  wet(ter)? dry drier`;
const NAMES_WEATHER = anyWord(
  `weather umbrella (forecast|temperatures?)\\s(in|for|at)`,
);
const NAMES_CONDITION = anyWord(CONDITIONS);
const NOT_A_PLACE = anyWord(
  `${CONDITIONS} weather forecast temperatures? umbrella need bring take compare better best
  check get go current hourly daily outside here celsius fahrenheit in at over between
  later noon \\d\\d?(:\\d\\d)?\\s?[ap]m \\d\\d?:\\d\\d`,
  'g',
);

const MONTH = `(${MONTHS.join('|')})`;
const MONTH_NAME = anyWord(MONTH);
const DAY = `(today|(day\\safter\\s)?tomorrow|yesterday|christmas(\\seve|\\sday)?(?!\\sisland)|((this|next|last)\\s)?(mon|tues|wednes|thurs|fri|satur|sun)day)`;
const PART = '(morning|afternoon|evening|night)';
const COUNT = '(\\d+|a|few|two|three|four|five|six|seven|ten)';
const ORDINAL = '\\d\\d?(st|nd|rd|th)?';
const YEAR = '(,?\\s\\d{4})?';
const MOMENT = `(${DAY}(\\s${PART})?|this\\s${PART}|(right\\s)?now|tonight|((this|next|last)\\s)?(week(end)?|month|year)|((in|next)\\s)?${COUNT}[\\s-](day|week|month)s?|\\d{4}-\\d\\d-\\d\\d|${ORDINAL}\\s(of\\s)?${MONTH}${YEAR}|${MONTH}\\s${ORDINAL}${YEAR}|(?<=in\\s)${MONTH}${YEAR})`;
const WHEN = anyWord(`${MOMENT}(\\sto\\s${MOMENT})?(['’]s)?`);

/** "Lisbon or Porto", with nothing but a time beside it. */
const CHOICE = /^\p{Lu}[\p{L} ,'-]* or \p{Lu}[\p{L} ,'-]*$/u;

const UNITS_ONLY = /^(in )?(celsius|fahrenheit)(,? please)?\W*$/i;
const LIKE_A_NAME = /^(\p{Lu}|\S+$)/u;

function whenIn(text: string): string {
  const when = WHEN.exec(text)?.[0].toLowerCase() ?? '';
  return when
    .replace(/^right |^next (?=\d)|['’]s$/g, '')
    .replace(/[ -]days?$/, ' days');
}

function unitsIn(text: string): string | undefined {
  return /celsius|fahrenheit/i.exec(text)?.[0].toLowerCase();
}

/** Capitals mark a name that has small words in it, such as "The Hague" or "Isle of Man". */
function nameIn(text: string): string {
  const words = keywords(text);
  const longer = /(?<= )(The|\p{Lu}\p{L}+ (of|on|upon))( \p{Lu}\p{L}+)+/u.exec(
    text,
  )?.[0];
  return longer && keywords(longer) === words ? longer : words;
}

/** Commas part a list ("Oslo, Bergen and Bodø") or name a region ("Paris, Texas"). */
function placesIn(text: string): string[] {
  const names = text
    .replace(WHEN, ' ')
    .replace(NOT_A_PLACE, ' ')
    .split(/ (?:and|or|vs\.?|versus|with|than) /i)
    .map(nameIn)
    .filter(Boolean);
  const isList = names.length > 1 && !names.at(-1)?.includes(',');
  const places = isList ? names.flatMap(name => name.split(',')) : names;
  return places.map(trimPunctuation).filter(Boolean).slice(0, MAX_PLACES);
}

function isAboutWeather(clause: string): boolean {
  const hasTime = WHEN.test(clause);
  return (
    NAMES_WEATHER.test(clause) ||
    (NAMES_CONDITION.test(clause) &&
      (hasTime || /\b(is|will) it\b/i.test(clause))) ||
    (hasTime && CHOICE.test(trimPunctuation(clause.replace(WHEN, ''))))
  );
}

export const weatherLookupRule: ToolRule = {
  tool: TOOL,

  plan(clause, briefing) {
    const earlier = briefing.previous?.calls.find(({ tool }) => tool === TOOL);
    if (earlier && UNITS_ONLY.test(clause)) {
      const { places, when } = earlier;
      return [{ args: { places, when, units: unitsIn(clause) } }];
    }
    if (!isAboutWeather(clause)) {
      return [];
    }
    const args = {
      places: placesIn(clause),
      when: whenIn(clause),
      units:
        unitsIn(clause) ??
        unitsIn(parseMemories(briefing).join(' ')) ??
        'local',
    };
    if (args.places.length > 0) {
      return [{ args }];
    }
    if (earlier) {
      return [{ args: { ...args, places: earlier.places } }];
    }
    if (/(?<!\b(is|will)) there\b/i.test(clause)) {
      return [{ args: { ...args, places: ['there'] }, refersBack: true }];
    }
    const homeTown = findHomeTown(briefing);
    return homeTown
      ? [{ args: { ...args, places: [homeTown] } }]
      : { ask: 'Which place would you like the weather for?' };
  },

  followUp(fragment, earlier) {
    const places = placesIn(fragment);
    if (!places.every(place => LIKE_A_NAME.test(place))) {
      return undefined;
    }
    return {
      places: places.length > 0 ? places : earlier.places,
      when: whenIn(fragment) || earlier.when,
      units: unitsIn(fragment) ?? earlier.units,
    };
  },

  derive(draft, findings) {
    const named = findings
      .join(' ')
      .matchAll(
        /\b(?:in|at|near) (\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*)(?![\p{L}]| \d)/gu,
      );
    const place = [...named]
      .map(([, name = '']) => name)
      .find(name => !MONTH_NAME.test(name));
    return place ? { ...draft, places: [place] } : draft;
  },
};
