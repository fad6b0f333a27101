import { definePhrases } from '../../model/phrases';

export const labelsIn = definePhrases({
  now: 'Now',
  place: 'Place',
  day: 'Day',
  localTime: 'Local time',
  timezone: 'Time zone',
  conditions: 'Weather',
  temperature: 'Temperature',
  dailyHigh: 'Daily high',
  high: 'High',
  low: 'Low',
  precipitation: 'Precipitation',
  chance: 'Chance',
  chanceOf: '{percent}% chance',
  wind: 'Wind',
  topWind: 'Top wind',
  next24Hours: 'Next 24 hours',
  byHour: 'Hour by hour',
  byDay: 'Day by day',
  comparison: 'How they compare',
  warmest: 'Warmest: {places}, {figure}.',
  driest: 'Driest: {places}, {figure}.',
  calmest: 'Least windy: {places}, {figure}.',
  credit: 'Weather data: {source}',
  unknownPlace: 'Place not found',
  unknownPlaceText:
    'No place called “{place}” was found. Check the spelling, or try a larger town nearby.',
  outOfRange: 'No forecast for {dates}',
  partlyOutOfRange: 'The forecast covers only part of {dates}',
  rangeText: 'The forecast for {place} covers {dates}.',
  unknownTime: 'Dates not understood',
  unknownTimeText:
    '“{when}” could not be read as a date, so this is the weather now and for the coming week.',
  clear: 'Clear sky',
  mainlyClear: 'Mainly clear sky',
  partlyCloudy: 'Partly cloudy',
  overcast: 'Overcast',
  fog: 'Fog',
  drizzle: 'Drizzle',
  freezingDrizzle: 'Freezing drizzle',
  lightRain: 'Light rain',
  rain: 'Rain',
  heavyRain: 'Heavy rain',
  freezingRain: 'Freezing rain',
  lightSnow: 'Light snow',
  snow: 'Snow',
  heavySnow: 'Heavy snow',
  showers: 'Rain showers',
  heavyShowers: 'Heavy rain showers',
  snowShowers: 'Snow showers',
  thunderstorm: 'Thunderstorm',
  hail: 'Thunderstorm with hail',
});

export type Labels = Awaited<ReturnType<typeof labelsIn>>;
type Label = Parameters<Labels>[0];

const WMO_CODES: [Label, ...number[]][] = [
  ['clear', 0],
  ['mainlyClear', 1],
  ['partlyCloudy', 2],
  ['overcast', 3],
  ['fog', 45, 48],
  ['drizzle', 51, 53, 55],
  ['freezingDrizzle', 56, 57],
  ['lightRain', 61],
  ['rain', 63],
  ['heavyRain', 65],
  ['freezingRain', 66, 67],
  ['lightSnow', 71, 77],
  ['snow', 73],
  ['heavySnow', 75],
  ['showers', 80, 81],
  ['heavyShowers', 82],
  ['snowShowers', 85, 86],
  ['thunderstorm', 95],
  ['hail', 96, 99],
];

export function conditionsOf(code: number | null, say: Labels): string | null {
  const [label] =
    WMO_CODES.find(entry => entry.some(each => each === code)) ?? [];
  return label ? say(label) : null;
}
