import { randomUUID } from 'node:crypto';
import type { JournalEntry } from '@binnacle/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { createJournalDevice } from '../journalDevice';
import { listVersionBodies } from '../journalFixtures';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

const BLANK = { date: '2027-01-05', title: '', body: '', mood: null, tags: [] };

const actionArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  entryIndex: fc.nat(1),
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('edit', 'sync') },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'delete',
        'restart',
        'syncOffline',
        'syncWithoutResponses',
      ),
    },
  ),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer T> ? T : never;

const extractMarkers = (bodies: string[]) =>
  bodies.join('').match(/<\d+>/g) ?? [];

async function loadVersionMarkers(client: ApiClient, entry?: JournalEntry) {
  return entry?.versionCount
    ? extractMarkers(await listVersionBodies(client, entry.id))
    : [];
}

/**
 * Each edit appends a unique marker. A marker must survive unless a device
 * deleted an entry while showing it, in the text or among the earlier versions.
 */
async function runScenario(actions: Action[]) {
  const client = await signIn(server);
  const entryIds = [randomUUID(), randomUUID()];
  const devices = [
    await createJournalDevice(server, client.email),
    await createJournalDevice(server, client.email),
  ];
  const seenVersionMarkers = devices.map(() => new Map<string, string[]>());
  const expectedMarkers = new Set<string>();

  for (const [index, { deviceIndex, entryIndex, type }] of actions.entries()) {
    const device = devices[deviceIndex];
    const seenVersions = seenVersionMarkers[deviceIndex];
    const entryId = entryIds[entryIndex];
    const entry = device.listEntries().find(({ id }) => id === entryId);
    if (type === 'edit') {
      const body = `${entry?.body ?? ''}<${index}>`;
      expectedMarkers.add(`<${index}>`);
      await device.getJournal().saveEntry(entryId, { ...BLANK, body });
    } else if (type === 'delete' && entry) {
      extractMarkers([
        entry.body,
        ...(seenVersions.get(entryId) ?? []),
      ]).forEach(marker => expectedMarkers.delete(marker));
      await device.getJournal().deleteEntry(entry);
    } else if (type === 'restart') {
      await device.restart();
    } else if (type === 'syncOffline') {
      await device.sync('offline');
    } else if (type === 'syncWithoutResponses') {
      await device.sync('dropsResponses');
    } else if (type === 'sync') {
      await device.sync('online');
      for (const synced of device.listEntries()) {
        seenVersions.set(synced.id, await loadVersionMarkers(client, synced));
      }
    }
  }

  for (const device of [...devices, ...devices]) {
    await device.sync('online');
  }
  devices.forEach(device => device.getJournal().close());
  return { client, devices, expectedMarkers };
}

test('two devices converge and lose no writing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
      async actions => {
        const { client, devices, expectedMarkers } = await runScenario(actions);
        const serverEntries: JournalEntry[] = (await client.get('/journal'))
          .items;
        expect(devices.map(device => device.listEntries())).toEqual([
          serverEntries,
          serverEntries,
        ]);

        const storedMarkers: string[] = extractMarkers(
          serverEntries.map(({ body }) => body),
        );
        for (const entry of serverEntries) {
          storedMarkers.push(...(await loadVersionMarkers(client, entry)));
        }
        expect(storedMarkers).toEqual(
          expect.arrayContaining([...expectedMarkers]),
        );
      },
    ),
    { numRuns: 30 },
  ));
