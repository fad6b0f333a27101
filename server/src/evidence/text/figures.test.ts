import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFigures } from './figures';

function formatAmounts(text: string, language = 'en') {
  return readFigures(text, language).quantities.map(({ readings }) =>
    readings.map(({ value, unit = '' }) => `${value}${unit}`).join(' or '),
  );
}

describe('numbers', () => {
  it.each([
    ['1,200 and 1200', 'en', ['1200', '1200']],
    ['1.200', 'en', ['1.2']],
    ['1.200 oder 1,200', 'de', ['1200', '1.2']],
    ['1.234,50 €', 'de', ['1234.5€']],
    ['0.125', 'de', ['0.125']],
    ['₹12,34,567', 'en', ['1234567₹']],
    ['3.5m', 'en', ['3.5m or 3500000']],
    ['412m long', 'en', ['412m']],
    ['£3.5m, 3.5 million pounds', 'en', ['3500000£', '3500000£ or 3500000lb']],
    ['3,5 Mio. Euro', 'de', ['3500000€']],
    ['412 m, 412 metres, a 412-metre span', 'en', ['412m', '412m', '412m']],
    ['$2bn or USD 40k', 'en', ['2000000000$', '40000$']],
    ['8 per cent; 8 percentage points', 'en', ['8%', '8pp']],
    ['10–20 km', 'en', ['10km', '20km']],
    ['£3 to 5 million', 'en', ['3000000£', '5000000£']],
    ['from 900 to 2 million', 'en', ['900', '2000000']],
    ['in 2020 to 45%', 'en', ['2020', '45%']],
    ['it fell to −5 °C, a 5-4 win', 'en', ['-5°C', '5', '4']],
    ['twenty-one; two hundred and five; a dozen', 'en', ['21', '205', '12']],
    ['half a million; 2 thousand', 'en', ['500000', '2000']],
    ['one of the first; 30 seconds', 'en', ['30seconds']],
    ['one metre', 'en', ['1m']],
    ['vierhundertzwölf Meter, einundzwanzig', 'de', ['412m', '21']],
    ['Achtung, eine Einheit', 'de', []],
    ['全长412米，350万人', 'zh', ['412m', '3500000']],
    ['٤١٢; ४१२; ４１２', 'ar', ['412', '412', '412']],
    ['version 1.2.10', 'en', ['1', '2', '10']],
  ])('reads %s (%s)', (text, language, expected) => {
    expect(formatAmounts(text, language)).toEqual(expected);
  });

  it('round-trips any locale-formatted number', () => {
    const locales = [
      'en-GB',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'es-ES',
      'sv-SE',
      'pt-BR',
      'ru-RU',
      'ja-JP',
    ];
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.constantFrom(1, 10, 100, 1000),
        fc.constantFrom(...locales),
        (integer, divisor, locale) => {
          const value = integer / divisor;
          const text = `x ${value.toLocaleString(locale)}.`;
          expect(formatAmounts(text, locale.slice(0, 2))).toEqual([
            String(value),
          ]);
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('dates', () => {
  it.each([
    ['the 3rd of May, 1998', [[{ year: 1998, month: 5, day: 3 }]]],
    ['Sept. 2026', [[{ year: 2026, month: 9 }]]],
    ['3–5 March', [[{ month: 3, day: 3 }], [{ month: 3, day: 5 }]]],
    [
      '03/04/2027',
      [
        [
          { year: 2027, month: 4, day: 3 },
          { year: 2027, month: 3, day: 4 },
        ],
      ],
    ],
    ['in March 12% left', [[{ month: 3 }]]],
    ['it may rain on Mars', []],
  ])('reads %s', (text, expected) => {
    expect(readFigures(text, 'en').dates).toEqual(expected);
  });

  it('round-trips any locale-formatted date, consuming all its digits', () => {
    const locales = [
      'en-GB',
      'en-US',
      'de',
      'fr',
      'es',
      'it',
      'pt',
      'nl',
      'sv',
      'nb',
      'ru',
      'ja',
      'zh',
    ];
    fc.assert(
      fc.property(
        fc.date({
          min: new Date('1600-01-01'),
          max: new Date('2200-01-01'),
          noInvalidDate: true,
        }),
        fc.constantFrom(...locales),
        fc.constantFrom('long', '2-digit'),
        (date, locale, month) => {
          const text = date.toLocaleDateString(locale, {
            year: 'numeric',
            month,
            day: 'numeric',
            timeZone: 'UTC',
          });
          const { dates, quantities } = readFigures(text, locale.slice(0, 2));
          expect(dates[0]).toContainEqual({
            year: date.getUTCFullYear(),
            month: date.getUTCMonth() + 1,
            day: date.getUTCDate(),
          });
          expect(quantities).toEqual([]);
        },
      ),
      { numRuns: 1000 },
    );
  });

  it('parses 12-hour and 24-hour times', () => {
    expect(readFigures('2 pm, 14:00, 2.00 p.m., 14 Uhr', 'en').times).toEqual([
      840, 840, 840, 840,
    ]);
  });
});

it('returns only finite values for arbitrary text', () => {
  const tokenArbitrary = fc.constantFrom(
    ...'0 1 999 , . - ⁄ ½ £ m million May two hundred : /'.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: tokenArbitrary }),
        fc.string({ unit: 'binary' }),
      ),
      text => {
        const readings = readFigures(text, 'en').quantities.flatMap(
          quantity => quantity.readings,
        );
        expect(readings.filter(({ value }) => !Number.isFinite(value))).toEqual(
          [],
        );
      },
    ),
    { numRuns: 2000 },
  );
});
