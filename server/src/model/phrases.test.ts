import { expect, it } from 'vitest';
import { scriptedClient } from '../../../test/scriptedClient';
import { definePhrases } from './phrases';

const ENGLISH = { high: 'High in {place}', days: 'Next 7 days' };
const GERMAN = { high: 'Höchstwert in {place}', days: 'Nächste 7 Tage' };

it('asks nothing for English, and fills in values as plain text', async () => {
  const { model, server } = await scriptedClient();
  const say = await definePhrases(ENGLISH)('en', model);
  expect(say('high', { place: '$& {place}' })).toBe('High in $& {place}');
  expect(server.requests).toEqual([]);
});

it('translates once for each language', async () => {
  const { model, server } = await scriptedClient(() => GERMAN);
  const phrasesIn = definePhrases(ENGLISH);
  await Promise.all([phrasesIn('de', model), phrasesIn('de', model)]);
  const say = await phrasesIn('de', model);
  expect(say('high', { place: 'Köln' })).toBe('Höchstwert in Köln');
  expect(server.requests).toMatchObject([
    { instructions: expect.stringContaining('German') },
  ]);
});

it.each([
  '',
  'Höchstwert',
  'Höchstwert in {Ort}',
  '30 Grad in {place}',
  '{place} https://example.org',
  '{place} sehr'.padEnd(200, 'r'),
])('keeps English for the one phrase translated as "%s"', async high => {
  const { model } = await scriptedClient(() => ({ ...GERMAN, high }));
  const say = await definePhrases(ENGLISH)('de', model);
  expect([say('high', { place: 'Köln' }), say('days')]).toEqual([
    'High in Köln',
    GERMAN.days,
  ]);
});

it('keeps English when the model fails, and tries again next time', async () => {
  const { model } = await scriptedClient(
    () => GERMAN,
    (_, index) => (index === 0 ? { refuse: 'overflow' } : {}),
  );
  const phrasesIn = definePhrases(ENGLISH);
  expect((await phrasesIn('de', model))('days')).toBe(ENGLISH.days);
  expect((await phrasesIn('de', model))('days')).toBe(GERMAN.days);
});

it("isn't spoilt for one user when another stops their run", async () => {
  const { model, client, stop } = await scriptedClient(() => GERMAN);
  const phrasesIn = definePhrases(ENGLISH);
  const stopped = phrasesIn('de', model);
  const other = phrasesIn('de', client.for('bo', new AbortController().signal));
  stop.abort();
  await expect(stopped).rejects.toBe(stop.signal.reason);
  expect((await other)('days')).toBe(GERMAN.days);
});

it('translates more phrases than fit in one call', async () => {
  const { model } = await scriptedClient(({ input }) =>
    JSON.parse(input.replaceAll('rain', 'Regen')),
  );
  const phrase =
    'There is no forecast of rain for {place} that far ahead, so try asking about an earlier day.';
  const many = Object.fromEntries(
    Array.from({ length: 80 }, (_, index) => [`key${index}`, phrase]),
  );
  const say = await definePhrases(many)('de', model);
  expect([say('key0'), say('key79')]).toEqual(
    Array(2).fill(phrase.replace('rain', 'Regen')),
  );
});
