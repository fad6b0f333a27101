const LOCALES = [
  'en-US',
  'en-GB',
  'de',
  'de-AT',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'sv',
  'da',
  'nb',
  'pl',
  'tr',
  'ru',
  'zh',
];

let monthsByName: Map<string, number> | undefined;

/** Returns 1 to 12 for a full or abbreviated month name, such as "Sept." or "März". */
export function parseMonthName(text: string): number | undefined {
  monthsByName ??= buildMonthIndex();
  return monthsByName.get(normalizeName(text));
}

/** Returns the names that `parseMonthName` accepts, in lower case. */
export function listMonthNames(): string[] {
  monthsByName ??= buildMonthIndex();
  return [...monthsByName.keys()];
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase().replace(/\.$/, '');
}

function buildMonthIndex(): Map<string, number> {
  // German Excel abbreviates März differently from CLDR.
  const index = new Map([['mrz', 3]]);
  for (const formatter of LOCALES.flatMap(createFormatters)) {
    for (let month = 1; month <= 12; month++) {
      const name = formatter
        .formatToParts(new Date(2000, month - 1, 15))
        .find(part => part.type === 'month')?.value;
      if (name && /\p{L}/u.test(name)) {
        index.set(normalizeName(name), month);
      }
      index.set(`${month}月`, month);
    }
  }
  return index;
}

/** Some languages inflect the month name when a day precedes it. */
function createFormatters(locale: string): Intl.DateTimeFormat[] {
  return [
    new Intl.DateTimeFormat(locale, { month: 'long' }),
    new Intl.DateTimeFormat(locale, { month: 'short' }),
    new Intl.DateTimeFormat(locale, { month: 'long', day: 'numeric' }),
  ];
}
