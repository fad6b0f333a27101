import { fullName } from './findPlace';
import type { Lookup } from './lookUp';
import type { Wording } from './wording';

interface Gap {
  title: string;
  text: string;
}

function gapsIn(
  { query, when, found }: Lookup,
  { say, dates }: Wording,
): Gap[] {
  if (!found) {
    return [
      {
        title: say('unknownPlace'),
        text: say('unknownPlaceText', { place: query }),
      },
    ];
  }
  const { place, asked, covered, outlook } = found;
  if (!asked) {
    return [
      { title: say('unknownTime'), text: say('unknownTimeText', { when }) },
    ];
  }
  if (outlook && asked.from >= covered.from && asked.to <= covered.to) {
    return [];
  }
  const title = say(outlook ? 'partlyOutOfRange' : 'outOfRange', {
    dates: dates(asked, 'numeric'),
  });
  const text = say('rangeText', {
    place: fullName(place),
    dates: dates(covered),
  });
  return [{ title, text }];
}

/** What was asked for and can't be given, each said once. */
export function findGaps(lookups: Lookup[], words: Wording): Gap[] {
  const gaps = lookups.flatMap(lookup => gapsIn(lookup, words));
  return [...new Map(gaps.map(gap => [gap.text, gap])).values()];
}
