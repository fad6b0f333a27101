import { foldText } from './words';

/** Each unit's symbol, and its other spellings. */
const CURRENCIES = {
  $: 'us$, usd, dollar, dollars, us dollars, us-dollar, dólares, 美元, ドル',
  '£': 'gbp, pound, pounds, pfund, livres, libras',
  '€': 'eur, euro, euros, евро, 欧元, ユーロ',
  '¥': 'jpy, yen, 円',
  '₹': 'inr, rs, rupee, rupees',
  A$: 'aud, au$, australian dollars',
  C$: 'cad, ca$, canadian dollars',
  CHF: 'francs, franken',
  CNY: 'rmb, yuan, 元',
  kr: 'nok, sek, dkk, kroner, kronor, kronen',
};

const MEASURES = {
  '%': 'percent, per cent, pct, prozent, pour cent, por ciento, procent, prosent',
  pp: 'percentage point, percentage points, prozentpunkte, prozentpunkten',
  p: 'pence',
  '¢': 'cent, cents, ct',
  mm: 'millimetre, millimetres, millimeter, millimeters',
  cm: 'centimetre, centimetres, centimeter, centimeters, zentimeter',
  m: 'metre, metres, meter, meters, metern, metros, metri, м, метров, 米, メートル',
  km: 'kilometre, kilometres, kilometer, kilometers, kilometern, kilómetros, км, 公里',
  inches: 'inch, zoll',
  ft: 'foot, feet, fuß',
  miles: 'mile, mi, meile, meilen, millas',
  'm²': 'sq m, square metres, square meters, quadratmeter, quadratmetern',
  'km²': 'sq km, square kilometres, square kilometers, quadratkilometer',
  'sq ft': 'square feet, square foot',
  'sq mi': 'square miles',
  ha: 'hectare, hectares, hektar',
  acres: 'acre',
  'km/h':
    'kph, kmh, kilometres per hour, kilometers per hour, kilometres an hour',
  mph: 'miles per hour, miles an hour',
  µg: 'mcg, microgram, micrograms, mikrogramm',
  mg: 'milligram, milligrams, milligramm',
  g: 'gram, grams, gramm',
  kg: 'kilo, kilos, kilogram, kilograms, kilogramm',
  tonnes: 'tonne, ton, tons, tonnen',
  lb: 'lbs, pound, pounds',
  oz: 'ounce, ounces',
  ml: 'millilitres, milliliters, milliliter',
  litres: 'litre, liter, liters, litern',
  gallons: 'gallon',
  '°C': '° c, celsius, degrees celsius, degrees c, grad celsius, degrees, grad, °',
  '°F': '° f, fahrenheit, degrees fahrenheit, degrees f, grad fahrenheit, degrees, grad, °',
  W: 'watt, watts',
  kW: 'kilowatt, kilowatts',
  MW: 'megawatt, megawatts',
  GW: 'gigawatt, gigawatts',
  Wh: 'watt-hours, watt hours',
  kWh: 'kilowatt-hours, kilowatt hours, kilowatt-hour, kilowattstunden',
  MWh: 'megawatt-hours, megawatt hours',
  GWh: 'gigawatt-hours, gigawatt hours',
  TWh: 'terawatt-hours, terawatt hours',
  MB: 'megabyte, megabytes',
  GB: 'gigabyte, gigabytes',
  TB: 'terabyte, terabytes',
  seconds: 'second, sec, secs, sekunde, sekunden, secondes, segundos',
  minutes: 'minute, min, mins, minuten, minutos',
  hours: 'hour, h, hr, hrs, stunde, stunden, heures, horas',
  days: 'day, tag, tage, tagen, jours, días',
  weeks: 'week, woche, wochen, semaines, semanas',
  months: 'month, monat, monate, monaten, mois, meses',
  years: 'year, jahr, jahre, jahren, ans, años',
};

function bySpelling(units: Record<string, string>): Map<string, string[]> {
  const symbols = new Map<string, string[]>();
  for (const [symbol, others] of Object.entries(units)) {
    for (const spelling of foldText(`${symbol}, ${others}`).split(', ')) {
      symbols.set(spelling, [...(symbols.get(spelling) ?? []), symbol]);
    }
  }
  return symbols;
}

/** From a folded spelling to the units that it can mean: "pounds" has two. */
export const UNITS = bySpelling({ ...CURRENCIES, ...MEASURES });

/** The spellings that may also stand before an amount. */
export const CURRENCY_SIGNS = [...bySpelling(CURRENCIES).keys()].filter(
  spelling => /^[a-z$£€¥₹]{1,3}$/.test(spelling),
);
