import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { withLockedDatabase } from './duckdb';

test.each([
  [`FROM read_text('${fileURLToPath(import.meta.url)}')`, /disabled/],
  ["SET memory_limit = '8GB'", /locked/],
])('the locked database refuses statement %#', async (sql, expected) => {
  await expect(
    withLockedDatabase([], connection => connection.run(sql)),
  ).rejects.toThrow(expected);
});
