import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { createCache } from './cache';
import { createCollection } from './collection';

const schema = z.object({ id: z.string(), text: z.string() });

function openTab(storage) {
  return createCollection(createCache(storage, 'user'), 'notes', {
    schema,
    idOf: ({ id }) => id,
    compare: (a, b) => a.id.localeCompare(b.id),
  });
}

async function saved(items, cursor = 5) {
  const storage = createAsyncStorage(uuid());
  const tab = openTab(storage);
  tab.apply({ changed: items, deleted: [] });
  await tab.save(cursor);
  return { storage, tab };
}

test('tabs that save in any order leave a cache that syncs to the truth', () => {
  const move = fc.oneof(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      text: fc.option(fc.string()),
    }),
    fc.record({
      tab: fc.nat(1),
      does: fc.constantFrom('pull', 'save', 'pull and save'),
    }),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(move, { maxLength: 40, size: 'max' }),
      async moves => {
        const storage = createAsyncStorage(uuid());
        const log: { id: string; text: string | null }[] = [];
        function changesSince(cursor: number) {
          const latest = [
            ...new Map(
              log.slice(cursor).map(row => [row.id, { ...row }]),
            ).values(),
          ];
          return {
            changed: latest
              .filter(row => row.text !== null)
              .sort((a, b) => a.id.localeCompare(b.id)),
            deleted: latest.filter(row => row.text === null).map(row => row.id),
          };
        }
        const tabs = [0, 1].map(() => ({ notes: openTab(storage), cursor: 0 }));
        for (const next of moves) {
          if ('id' in next) {
            log.push(next);
            continue;
          }
          const tab = tabs[next.tab];
          if (next.does.includes('pull')) {
            tab.notes.apply(changesSince(tab.cursor));
            tab.cursor = log.length;
          }
          if (next.does.includes('save')) {
            await tab.notes.save(tab.cursor);
          }
        }
        const reopened = openTab(storage);
        reopened.apply(changesSince(await reopened.restore()));
        expect(reopened.store.getState().items).toEqual(
          changesSince(0).changed,
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('a failed write leaves the cursor, and the next write makes it good', async () => {
  const { storage, tab } = await saved([{ id: 'a', text: 'old' }]);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  tab.apply({ changed: [{ id: 'a', text: 'new' }], deleted: [] });
  await tab.save(6);
  expect(await openTab(storage).restore()).toBe(5);

  await tab.save(7);
  const reopened = openTab(storage);
  expect(await reopened.restore()).toBe(7);
  expect(reopened.store.getState().items).toEqual([{ id: 'a', text: 'new' }]);
});

test('a damaged value costs a full sync, and the rest still shows', async () => {
  const { storage } = await saved(['a', 'b'].map(id => ({ id, text: '' })));
  const key = (await storage.getAllKeys()).find(name => /\d$/.test(name));
  await storage.setItem(key, '{"cursor":5,"ite');
  const reopened = openTab(storage);
  expect(await reopened.restore()).toBe(0);
  expect(reopened.store.getState().items).toHaveLength(1);
});

test("no value outgrows Android's row, and what was left out is fetched again", async () => {
  const text = '語'.repeat(250_000);
  const { storage } = await saved(
    ['abc', 'bca', 'cab'].map(id => ({ id, text })),
  );
  const values = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(Math.max(...values.map(value => value.length * 3))).toBeLessThan(
    2_000_000,
  );
  expect(await openTab(storage).restore()).toBe(0);
});

test('a shard with items of another shape resets the cursor', async () => {
  const { storage } = await saved([{ id: 'a', text: 42 }]);
  expect(await openTab(storage).restore()).toBe(0);
});

test('a save after a restore keeps the other items of the shard', async () => {
  const { storage } = await saved([{ id: 'ab', text: 'old' }]);
  const secondTab = openTab(storage);
  await secondTab.restore();
  secondTab.apply({ changed: [{ id: 'ba', text: 'new' }], deleted: [] });
  await secondTab.save(6);

  const thirdTab = openTab(storage);
  await thirdTab.restore();
  expect(thirdTab.store.getState().items).toHaveLength(2);
});
