import { fullNamesOf } from './regionNames';
import type { Place } from './weatherClient';

interface PlaceQuery {
  name: string;
  regions: string[];
}

/** How many last words of "Perth Western Australia" may be its region. */
const MAX_REGION_WORDS = 3;

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}.]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase()
    .replace(/^the /, '');
}

function regionsOf(place: Place): string[] {
  const { admin1, admin2, admin3, country, country_code: code } = place;
  const english =
    code && new Intl.DisplayNames('en', { type: 'region' }).of(code);
  return [admin1, admin2, admin3, country, code, english]
    .filter(region => region !== undefined)
    .map(fold);
}

function within(places: Place[], region: string): Place[] {
  const wanted = fold(region);
  const spellings = [wanted, ...fullNamesOf(wanted).map(fold)];
  const exact = places.filter(place =>
    regionsOf(place).some(known => spellings.includes(known)),
  );
  // "Cork" is County Cork, but "Virginia" is West Virginia only as a last resort.
  return exact.length > 0
    ? exact
    : places.filter(place =>
        regionsOf(place).some(known => ` ${known} `.includes(` ${wanted} `)),
      );
}

/** The ways to read what the user wrote, the likeliest first. */
function readingsOf(text: string): PlaceQuery[] {
  const [name = '', ...regions] = text
    .split(/[,，、()]/)
    .map(part => part.trim())
    .filter(Boolean);
  const words = name.split(/\s+/);
  const splits = words.slice(1, 1 + MAX_REGION_WORDS).map((_, index) => ({
    name: words.slice(0, -1 - index).join(' '),
    regions: [words.slice(-1 - index).join(' '), ...regions],
  }));
  return [{ name, regions }, ...splits];
}

/** In Chicago's time zone, Birmingham is in Alabama, but Paris is still in France. */
function likeliest(places: Place[], timezone: string): Place | undefined {
  const [best] = places;
  const nearby = places.find(
    place =>
      place.timezone === timezone &&
      place.name === best?.name &&
      place.population * 10 >= best.population,
  );
  return nearby ?? best;
}

/** A region that was named always holds: Paris, Texas is never in France. */
export async function findPlace(
  text: string,
  userTimezone: string,
  search: (name: string) => Promise<Place[]>,
): Promise<Place | undefined> {
  for (const { name, regions } of readingsOf(text)) {
    const places = regions.reduce(within, await search(name));
    if (places.length > 0) {
      return likeliest(places, userTimezone);
    }
  }
  return undefined;
}

export function fullName({ name, admin1, country }: Place): string {
  return [...new Set([name, admin1, country])].filter(Boolean).join(', ');
}
