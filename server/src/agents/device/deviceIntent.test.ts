import { expect, test } from 'vitest';
import { taskFor } from '../../../../test/planningFixtures';
import { getDeviceIntent } from './deviceIntent';

function getReadIntent(path: string) {
  const workspace = {
    supported: true,
    deviceId: 'laptop',
    folderUri: 'urn:folder',
    folderPath: 'Reports',
  };
  const task = taskFor(`Read ${path}`, { workspace });
  return getDeviceIntent({ operation: 'read', path, value: '' }, task, []);
}

test.each([
  ['Reports/notes.txt', 'notes.txt'],
  ['Reports/Reports/notes.txt', 'Reports/notes.txt'],
  ['Reports 2026/notes.txt', 'Reports 2026/notes.txt'],
])('in the folder Reports, %s resolves to %s', (path, expected) => {
  expect(getReadIntent(path)).toMatchObject({ sensitive: { path: expected } });
});

test('a parent segment after the folder name is refused', () => {
  expect(getReadIntent('Reports/../notes.txt').refusal).toContain('outside');
});
