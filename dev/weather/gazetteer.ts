import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { Place } from '../../server/src/agents/weather/weatherClient';
import { noise } from './noise';

interface Entry {
  name: string;
  region: string;
  country: string;
  latitude: number;
  longitude: number;
  timezone: string;
  thousands: number;
  aliases: string | null;
}

const { data: entries } = Papa.parse<Entry>(
  readFileSync(new URL('places.csv', import.meta.url), 'utf8'),
  { header: true, dynamicTyping: true, skipEmptyLines: true },
);

const { compare } = new Intl.Collator('en', { sensitivity: 'base' });

/** Legends and keyboard noise, so that an unknown place can be tried too. */
const NO_SUCH_PLACE =
  /^.?$|nowhere|atlantis|narnia|mordor|hogwarts|xyz|\d|[^aeiouy\W]{6}|[qxz]{3}/i;

/** Every weather tile names its place, so this marks every sample figure. */
function marked(name: string): string {
  return `${name} (sample data)`;
}

function listed(name: string): Entry[] {
  return entries.filter(entry =>
    [entry.name, ...(entry.aliases?.split('|') ?? [])].some(
      known => compare(known, name) === 0,
    ),
  );
}

function toPlace(entry: Entry, language: string): Place {
  return {
    name: marked(entry.name),
    latitude: entry.latitude,
    longitude: entry.longitude,
    timezone: entry.timezone,
    population: entry.thousands * 1000,
    admin1: entry.region === entry.name ? undefined : entry.region,
    country: new Intl.DisplayNames(language, { type: 'region' }).of(
      entry.country,
    ),
    country_code: entry.country,
  };
}

function invent(name: string): Place {
  return {
    name: marked(name),
    latitude: Math.round(30 + noise(name.toLowerCase()) * 30),
    longitude: 0,
    timezone: 'UTC',
    population: 0,
    country: 'Sampleland',
  };
}

/** A real geocoder finds nothing for "Paris Texas" either. */
function startsWithListed(name: string): boolean {
  return [...name.matchAll(/ /g)].some(
    ({ index }) => listed(name.slice(0, index)).length > 0,
  );
}

/** A place that isn't listed is found in Sampleland, so that anyone's town works. */
export function searchGazetteer(name: string, language: string): Place[] {
  const places = listed(name).map(entry => toPlace(entry, language));
  return places.length > 0 || NO_SUCH_PLACE.test(name) || startsWithListed(name)
    ? places
    : [invent(name)];
}

export function timezoneAt(latitude: number, longitude: number): string {
  const near = entries.find(
    entry =>
      Math.hypot(entry.latitude - latitude, entry.longitude - longitude) < 1,
  );
  return near?.timezone ?? 'UTC';
}
