import type { AuditEntry } from '@binnacle/protocol';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { buildAuditChain } from '../../test/auditChain';
import { advanceAuditCheckpoint } from './auditCheckpoint';
import { createCache } from './cache';

function buildLog(entryCount: number, variant = 'original') {
  return buildAuditChain(
    Array.from({ length: entryCount }, () => ({ variant })),
  );
}

/** Returns a function that runs one device's check against a server that holds `log`. */
function createDevice() {
  const cache = createCache(createAsyncStorage(uuid()), uuid());
  return (log: AuditEntry[]) => {
    const get = async (_path: string, _schema: unknown, { query }: any) => ({
      items:
        query.order === 'desc'
          ? log.slice(-query.limit).reverse()
          : log.filter(({ seq }) => seq > query.cursor).slice(0, query.limit),
    });
    return advanceAuditCheckpoint({ get } as any, cache);
  };
}

test('accepts a log that grew by several pages', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(3));
  expect(await checkLog(buildLog(1100))).toBeUndefined();
});

test('reports the first missing entry of a truncated log', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(3));
  await checkLog(buildLog(8));
  expect(await checkLog(buildLog(5))).toBe(6);
});

test('reports an emptied log at entry 1', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(3));
  expect(await checkLog([])).toBe(1);
});

test('reports a rewritten log of the same length', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(5));
  expect(await checkLog(buildLog(5, 'rewritten'))).toBe(5);
});

test('reports a rewritten log that has since grown', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(5));
  expect(await checkLog(buildLog(9, 'rewritten'))).toBe(6);
});

test('keeps the checkpoint after a failed check', async () => {
  const checkLog = createDevice();
  await checkLog(buildLog(5));
  await checkLog(buildLog(2));
  expect(await checkLog(buildLog(2))).toBe(3);
});
