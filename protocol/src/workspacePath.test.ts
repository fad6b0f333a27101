import { posix, win32 } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkWorkspacePath } from './workspacePath';

const FOLDER = '/data/Reports';

test.each([
  ['notes.txt', 'notes.txt'],
  ['./2026//March/', '2026/March'],
  ['', ''],
  [FOLDER, ''],
  [`${FOLDER}/notes.txt`, 'notes.txt'],
  ['50% off...txt', '50% off...txt'],
  ['.hidden/Note: Åsa 家.md', '.hidden/Note: Åsa 家.md'],
])('allows %j as %j', (path, expected) => {
  expect(checkWorkspacePath(FOLDER, path)).toEqual({
    allowed: true,
    path: expected,
  });
});

test.each([
  '..',
  'a/../b',
  '.. /secret',
  '/',
  '/etc/passwd',
  `${FOLDER}-private/notes.txt`,
  `${FOLDER}/../secret`,
  '~/secret',
  './~/secret',
  'C:/secret',
  'file:///etc/passwd',
  'content://documents/7',
  '..\\secret',
  '%2e%2E/secret',
  '%252e%252e/secret',
  '..%c0%afsecret',
  '．．／secret',
  '／etc',
  'notes.txt\0.png',
  'notes\u202egnp.txt',
  'a'.repeat(1025),
])('refuses case %#', path => {
  expect(checkWorkspacePath(FOLDER, path)).toMatchObject({ allowed: false });
});

describe('properties', () => {
  const name = fc.stringMatching(/^[a-z][\w .-]{0,8}$/);
  const names = fc.array(name, { maxLength: 4 });
  const fragments = fc.constantFrom(
    ...'/ / . .. \\ %2e %2f ~ C: ． ／ a'.split(' '),
    ' ',
    FOLDER,
  );
  const allowedPath = fc
    .array(fc.oneof(fragments, name), { maxLength: 8 })
    .map(parts => checkWorkspacePath(FOLDER, parts.join('')))
    .filter(check => check.allowed)
    .map(check => check.path);

  function isAllowed(folderPath: string, path: string) {
    return checkWorkspacePath(folderPath, path).allowed;
  }

  test.each([
    ['POSIX', posix, FOLDER],
    ['Windows', win32, 'D:\\Reports'],
  ])(
    'an allowed path resolves inside the folder on %s',
    (_, { resolve, sep }, root) => {
      fc.assert(
        fc.property(allowedPath, path =>
          (resolve(root, unescape(path).normalize('NFKC')) + sep).startsWith(
            root + sep,
          ),
        ),
        { numRuns: 2000 },
      );
    },
  );

  test('a second check returns an allowed path unchanged', () => {
    fc.assert(
      fc.property(allowedPath, path => {
        expect(checkWorkspacePath(FOLDER, path)).toEqual({
          allowed: true,
          path,
        });
      }),
    );
  });

  test('ordinary names are allowed', () => {
    fc.assert(
      fc.property(names, segments => isAllowed(FOLDER, segments.join('/'))),
    );
  });

  test('".." is refused at any index', () => {
    fc.assert(
      fc.property(
        names,
        names,
        (before, after) =>
          !isAllowed(FOLDER, [...before, '..', ...after].join('/')),
      ),
    );
  });

  test('a sibling with the same prefix is refused', () => {
    fc.assert(
      fc.property(
        name,
        names,
        (suffix, rest) =>
          !isAllowed(FOLDER, [FOLDER + suffix, ...rest].join('/')),
      ),
    );
  });

  test('every absolute path is refused when only the folder name is known', () => {
    fc.assert(
      fc.property(
        names,
        rest => !isAllowed('Reports', ['/Reports', ...rest].join('/')),
      ),
    );
  });
});
