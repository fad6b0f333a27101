import fc from 'fast-check';

const NESTING_DEPTH = 20_000;
const RANDOM_MUTATION_COUNT = 20;

const BAD_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  'a\ude00',
  '%_\\\'"',
  '__proto__',
  'constructor',
  // Truncating this at any even length splits a surrogate pair.
  `a${'😀'.repeat(900)}a`,
  'x'.repeat(70_000),
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
  '+275760-09-13T00:00:00Z',
  '+23:59',
  'und-u-ca-chinese-nu-hanidec',
];

/** JSON texts, because JSON.stringify cannot produce all of them. */
const BAD_JSON_VALUES = [
  ...BAD_STRINGS.map(text => JSON.stringify(text)),
  ...['0', '-1', '0.5', '2147483647', '2147483648', '9007199254740991'],
  ...['1e308', '1e999', 'null', 'true', '[]', '[null]', '{}'],
  '{"toString":0}',
  '{"__proto__":{"id":1}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
];

/** Maps field paths, such as "body.tags.0", to the JSON text that replaces the field. */
export type Mutation = Record<string, string>;

/** Returns `path` and the paths of all fields nested in `value`. */
export function listFieldPaths(value: unknown, path: string): string[] {
  const entries = value instanceof Object ? Object.entries(value) : [];
  return [
    path,
    ...entries.flatMap(([key, child]) =>
      listFieldPaths(child, `${path}.${key}`),
    ),
  ];
}

/** Returns every single-field mutation, then seeded multi-field ones. */
export function generateMutations(
  fieldPaths: string[],
  foreignIds: string[],
): Mutation[] {
  if (fieldPaths.length === 0) {
    return [{}];
  }
  const jsonValues = [
    ...foreignIds.flatMap(id => [`"${id}"`, `["${id}"]`]),
    ...BAD_JSON_VALUES,
  ];
  const randomMutation = fc.dictionary(
    fc.constantFrom(...fieldPaths),
    fc.oneof(fc.constantFrom(...jsonValues), fc.json({ stringUnit: 'binary' })),
    { minKeys: 1, maxKeys: 2 },
  );
  return [
    ...fieldPaths.flatMap(path => jsonValues.map(json => ({ [path]: json }))),
    ...fc.sample(randomMutation, RANDOM_MUTATION_COUNT),
  ];
}

/** Serialises `value`, which is located at `path`, with `mutation` applied. */
export function serializeJson(
  value: unknown,
  path: string,
  mutation: Mutation,
): string {
  if (path in mutation || !(value instanceof Object)) {
    return mutation[path] ?? JSON.stringify(value);
  }
  const isArray = Array.isArray(value);
  const members = Object.entries(value).map(([key, child]) => {
    const json = serializeJson(child, `${path}.${key}`, mutation);
    return isArray ? json : `"${key}":${json}`;
  });
  return isArray ? `[${members}]` : `{${members}}`;
}

/** Applies `mutation` to flat text fields, such as those of a query string. */
export function mutateTextFields(
  fields: Record<string, string>,
  path: string,
  mutation: Mutation,
) {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]): [string, string] => {
      const json = serializeJson(value, `${path}.${key}`, mutation);
      return [key, json.startsWith('"') ? JSON.parse(json) : json];
    }),
  );
}

export function describeMutation(mutation: Mutation) {
  return Object.entries(mutation)
    .map(([path, json]) => `${path}=${json.slice(0, 40)}`)
    .join(' ');
}
