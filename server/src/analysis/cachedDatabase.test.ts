import { INTEGER } from '@duckdb/node-api';
import { expect, test } from 'vitest';
import { exportParquet } from '../formats/table/duckdb';
import { withCachedDatabase } from './cachedDatabase';

async function queryTable(storedValue: number) {
  const parquet = await exportParquet(
    [{ name: 'value', type: INTEGER }],
    [[storedValue]].values(),
  );
  return withCachedDatabase([{ name: 'data', parquet }], async connection => {
    const reader = await connection.runAndReadAll('FROM data');
    return { connection, value: reader.value(0, 0) };
  });
}

test('identical tables reuse the loaded database', async () => {
  const first = await queryTable(1);
  const second = await queryTable(1);
  expect(second.connection).toBe(first.connection);
});

test('a table with the same name and other rows is loaded afresh', async () => {
  await queryTable(1);
  expect((await queryTable(2)).value).toBe(2);
});
