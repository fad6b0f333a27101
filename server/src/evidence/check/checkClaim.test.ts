import { describe, expect, it } from 'vitest';
import { checkClaim, checkLabel } from './checkClaim';

const BRIDGE =
  'The Alder Bridge, designed by Ingrid Halvorsen, is 412 m long and opened on 3 May 1998.';

function checkAgainstSource(
  claim: string,
  text: string,
  language = 'en',
  context = {},
) {
  return checkClaim(claim, [{ text, language: 'en', ...context }], language);
}

describe('a supported claim passes', () => {
  it.each([
    ['The bridge is 412 metres long.', BRIDGE],
    ['Halvorsen’s bridge opened on May 3, 1998.', BRIDGE],
    ['It opened in 1998.', BRIDGE],
    ['The town has 1200 homes.', 'There are 1,200 homes in the town.'],
    ['Repairs cost 3.5 million pounds.', 'The repair cost £3.5m.'],
    ['12 ships sank.', 'Twelve ships sank that night.'],
    ['The US economy grew.', 'The economy of the United States grew.'],
    ['Italian exports grew.', 'Exports from Italy grew.'],
    ['Norwegian exports grew.', 'Exports from Norway grew.'],
    ['Dogs aren’t allowed.', 'No dogs are allowed.'],
    ['Dogs are not allowed on the beach.', 'Dogs are banned from the beach.'],
    ['The bridge opened.', 'The bridge opened without a ceremony.'],
    ['Landlords qualify.', 'Landlords qualify, but tenants do not.'],
    ['The grant covers flats.', 'The grant covers not only houses but flats.'],
    [
      'Air-to-air pumps qualify for £2,600.',
      'Air-to-air pumps, which need no radiators, will qualify for £2,600.',
    ],
    [
      'People who own a home can get a grant of £8,200.',
      'A grant of £8,200 is open to those who own their home.',
    ],
  ])('%s', (claim, source) => {
    expect(checkAgainstSource(claim, source)).toBeUndefined();
  });
});

describe('an unsupported claim is rejected', () => {
  it.each([
    ['number', 'The bridge is 421 m long.', BRIDGE],
    ['number', 'The bridge is 412 ft long.', BRIDGE],
    ['number', 'The bridge is 412 million metres long.', BRIDGE],
    ['number', 'The bridge is about four hundred metres long.', BRIDGE],
    ['number', 'The bridge opened in 1989.', BRIDGE],
    ['number', 'The bridge is 3 m long.', BRIDGE],
    ['number', 'The repair cost $3.5m.', 'The repair cost £3.5m.'],
    ['number', 'The repair cost £3.5bn.', 'The repair cost £3.5m.'],
    ['number', 'It was 5 °C.', 'It was -5 °C.'],
    ['number', 'Rates rose by 2%.', 'Rates rose by 2 percentage points.'],
    [
      'number',
      'The storm left 40 dead.',
      'The storm left 12 dead and 40 injured.',
    ],
    ['number', 'The town has one school.', 'The town has three schools.'],
    ['number', 'It is her first novel.', 'It is her third novel.'],
    ['number', 'Sales doubled last year.', 'Sales rose last year.'],
    [
      'number',
      'The grant goes from £8,200 to £7,000.',
      'The grant goes from £7,000 to £8,200.',
    ],
    ['date', 'The bridge opened on 5 March 1998.', BRIDGE],
    ['date', 'The bridge opened in June.', BRIDGE],
    ['date', 'Doors open at 7 pm.', 'Doors open at 7 am.'],
    ['name', 'The bridge was designed by Ingrid Larsen.', BRIDGE],
    ['name', 'Larsen designed the bridge.', BRIDGE],
    ['name', 'Fleming designed the bridge.', BRIDGE],
    ['name', 'Williams designed the bridge.', BRIDGE],
    ['name', 'Exports from Austria grew.', 'Exports from Australia grew.'],
    ['name', 'Exports from Niger grew.', 'Exports from Nigeria grew.'],
    ['name', 'The Model Y was recalled.', 'The Model S was recalled.'],
    ['name', 'Talks begin on Monday.', 'Talks begin on Friday.'],
    ['negation', 'The bridge did not open in 1998.', BRIDGE],
    ['negation', 'The drug is effective.', 'The drug is not effective.'],
    ['negation', 'Dogs are permitted.', 'Dogs aren’t allowed.'],
    ['negation', 'Tenants qualify.', 'Landlords qualify, but tenants do not.'],
    [
      'negation',
      'The mayor took the money.',
      'The mayor denied that he took the money.',
    ],
    [
      'negation',
      'Coffee causes cancer.',
      'There is no good evidence from large trials that coffee causes cancer.',
    ],
    [
      'negation',
      'The road is passable in winter.',
      'The road is impassable in winter.',
    ],
    ['negation', 'Prices fell by 27%.', 'Prices have risen by 27%.'],
    ['negation', 'The grant is at least £500.', 'The grant is up to £500.'],
    ['wording', 'The bridge sways dangerously in strong winds.', BRIDGE],
    [
      'wording',
      'The Alder Bridge by Ingrid Halvorsen is 412 m long, and engineers fear imminent collapse.',
      BRIDGE,
    ],
    ['wording', '', BRIDGE],
    [
      'address',
      'The bridge opened in 1998: https://example.net/bridge',
      BRIDGE,
    ],
    ['address', 'The Alder Bridge opened, says bridges.example.', BRIDGE],
  ])('%s: %s', (fault, claim, source) => {
    expect(checkAgainstSource(claim, source)).toBe(fault);
  });

  it('when it cites nothing', () => {
    expect(checkClaim('The bridge is long.', [], 'en')).toBe('uncited');
  });
});

describe('a translation of an English source', () => {
  it.each([
    [
      'de',
      'Die Alder-Brücke ist 412 Meter lang und wurde am 3. Mai 1998 eröffnet.',
      BRIDGE,
      undefined,
    ],
    [
      'de',
      'Die Brücke wurde von Ingrid Halvorsen entworfen.',
      BRIDGE,
      undefined,
    ],
    [
      'de',
      'In Deutschland stehen 1.200 Häuser für 3,5 Millionen Euro.',
      'Germany has 1,200 homes worth €3.5m.',
      undefined,
    ],
    [
      'de',
      'Hunde sind am Strand nicht erlaubt.',
      'Dogs are not allowed on the beach.',
      undefined,
    ],
    [
      'de',
      'Hunde sind am Strand verboten.',
      'Dogs are not allowed on the beach.',
      undefined,
    ],
    [
      'fr',
      'Le pont de Lisbonne mesure 2 277 mètres.',
      'The Lisbon bridge is 2,277 m long.',
      undefined,
    ],
    [
      'ja',
      'この橋は全長412メートルで、1998年5月3日に開通した。',
      BRIDGE,
      undefined,
    ],
    ['de', 'Sie steht in Hamburg.', 'It stands in Bergen.', 'name'],
    ['de', 'Sie steht in München.', 'It stands in Munich.', undefined],
    ['de', 'Die Brücke ist 421 Meter lang.', BRIDGE, 'number'],
    ['de', 'Die Brücke wurde am 3. Juni 1998 eröffnet.', BRIDGE, 'date'],
    ['de', 'Die Brücke wurde von Maria Keller entworfen.', BRIDGE, 'name'],
    [
      'de',
      'In Frankreich stehen 1.200 Häuser.',
      'Germany has 1,200 homes.',
      'name',
    ],
    [
      'de',
      'Hunde sind am Strand erlaubt.',
      'Dogs are not allowed on the beach.',
      'negation',
    ],
    [
      'de',
      'Die Preise sind um 27 % gesunken.',
      'Prices have risen by 27%.',
      'negation',
    ],
    [
      'de',
      'The bridge is known to sway when there is a strong wind.',
      BRIDGE,
      'wording',
    ],
    [
      'fr',
      'Le pont de Madrid mesure 2 277 mètres.',
      'The Lisbon bridge is 2,277 m long.',
      'name',
    ],
    ['ja', 'この橋は全長421メートルだ。', BRIDGE, 'number'],
  ])('%s: %s', (language, claim, source, fault) => {
    expect(checkAgainstSource(claim, source, language)).toBe(fault);
  });
});

describe('quote context', () => {
  it('supplies the subject of a pronoun', () => {
    const context = {
      headings: ['The Alder Bridge'],
      previous: 'Halvorsen drew it.',
    };
    const claim = 'Halvorsen’s Alder Bridge is 412 m long.';
    expect(
      checkAgainstSource(claim, 'It is 412 m long.', 'en', context),
    ).toBeUndefined();
  });

  it.each(['Porto has 545,000 people.', 'There are 545,000 people in Porto.'])(
    'cannot replace the quoted subject: %s',
    claim => {
      const context = { headings: ['Lisbon or Porto?'] };
      const source = 'Lisbon has 545,000 people.';
      expect(checkAgainstSource(claim, source, 'en', context)).toBe('name');
    },
  );

  it('cannot supply a number', () => {
    const context = { headings: ['A 421 m tower'], previous: 'It is 421 m.' };
    const claim = 'The bridge is 421 m long.';
    expect(checkAgainstSource(claim, BRIDGE, 'en', context)).toBe('number');
  });

  it.each([
    ['16 kg', undefined],
    ['16 lb', 'number'],
  ])('supplies the unit of a table cell: %s', (claim, fault) => {
    const context = { headings: ['Bike | Weight (kg)'] };
    expect(checkAgainstSource(claim, 'Wren | 16', 'en', context)).toBe(fault);
  });

  it.each([
    ['It sank on 31 December 2026.', 'It sank yesterday.', undefined],
    ['It opens on 1 April 2027.', 'It opens on 1 April.', undefined],
    ['It opens on 1 April 2028.', 'It opens on 1 April.', 'date'],
  ])('resolves dates against publishedAt: %s', (claim, source, fault) => {
    const context = { publishedAt: '2027-01-01T09:00:00Z' };
    expect(checkAgainstSource(claim, source, 'en', context)).toBe(fault);
  });
});

it.each([
  ['Length And Opening Date', undefined],
  ['Alder Bridge: Key Facts', undefined],
  ['Crossing The River', undefined],
  ['A 421 m Bridge', 'number'],
  ['The Larsen Bridge', 'name'],
  ['A deadly design scandal', 'wording'],
])('checks the label %s', (label, fault) => {
  const options = { language: 'en', question: 'Is the river crossing 421 m?' };
  expect(checkLabel(label, [{ text: BRIDGE, language: 'en' }], options)).toBe(
    fault,
  );
});
