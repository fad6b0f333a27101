import { expect, test } from 'vitest';
import { selectAttachments } from './selectAttachments';
import type { TaskAttachment } from './taskAttachments';

const FILES = [
  { id: 'newLease', fileName: 'Lease.pdf', messagePosition: 3 },
  { id: 'oldLease', fileName: 'Lease.pdf', messagePosition: 1 },
  { id: 'archive', fileName: 'bills.zip', messagePosition: 1 },
  {
    id: 'gas',
    fileName: '2026/gas.csv',
    archiveId: 'archive',
    messagePosition: 1,
  },
  {
    id: 'water',
    fileName: '2026/water.csv',
    archiveId: 'archive',
    messagePosition: 1,
  },
] as TaskAttachment[];

test.each([
  ['lease.PDF', ['newLease']],
  ['lease', ['newLease']],
  ['bills.zip', ['gas', 'water']],
  ['gas.csv', ['gas']],
  ['2026/water.csv', ['water']],
  ['', ['newLease', 'oldLease', 'gas', 'water']],
  ['unknown.txt', ['newLease', 'oldLease', 'gas', 'water']],
])('name "%s" selects %j', (name, expectedIds) => {
  expect(selectAttachments(FILES, name).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
