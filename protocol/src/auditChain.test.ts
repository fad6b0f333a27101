import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildAuditChain } from '../../test/auditChain';
import {
  computeAuditHash,
  GENESIS_CHECKPOINT,
  isValidSuccessor,
  type ChainEntry,
} from './auditChain';

function computeSha256Hex(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

const chainWithIndex = fc
  .tuple(
    fc.array(fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 })), {
      minLength: 2,
    }),
    fc.nat(),
  )
  .map(([details, index]) => ({
    chain: buildAuditChain(details),
    index: index % (details.length - 1),
  }));

function findInvalidIndex(chain: ChainEntry[]) {
  return chain.findIndex(
    (entry, index) =>
      !isValidSuccessor(
        chain[index - 1] ?? GENESIS_CHECKPOINT,
        entry,
        computeSha256Hex,
      ),
  );
}

test('the hash is SHA-256 of prevHash, seq, at, action, outcome and canonical detail', () => {
  const prevHash = '0'.repeat(64);
  const input = `${prevHash}12027-01-07T10:00:00.000Ztool.useallowed{"a":"é","b":[1,null]}`;
  expect(
    computeAuditHash(
      {
        prevHash,
        seq: 1,
        at: '2027-01-07T10:00:00.000Z',
        action: 'tool.use',
        outcome: 'allowed',
        detail: { b: [1, null], a: 'é' },
      },
      computeSha256Hex,
    ),
  ).toBe(computeSha256Hex(input));
});

test('an unmodified chain is valid', () => {
  fc.assert(
    fc.property(chainWithIndex, ({ chain }) => {
      expect(findInvalidIndex(chain)).toBe(-1);
    }),
  );
});

test.each(
  Object.entries({
    seq: 1000,
    userId: 'another user',
    at: '2030-01-01T00:00:00.000Z',
    actor: 'scheduler',
    agent: 'weather',
    tool: 'weather.lookup',
    action: 'another.action',
    outcome: 'denied',
    detail: {},
    prevHash: 'f'.repeat(64),
    hash: 'f'.repeat(64),
  }),
)('a changed %s invalidates that entry', (field, value) => {
  fc.assert(
    fc.property(chainWithIndex, ({ chain, index }) => {
      const modifiedChain = chain.with(index, {
        ...chain[index]!,
        [field]: value,
      });
      expect(findInvalidIndex(modifiedChain)).toBe(index);
    }),
    { numRuns: 20 },
  );
});

test('a removed entry is detected at its index', () => {
  fc.assert(
    fc.property(chainWithIndex, ({ chain, index }) => {
      chain.splice(index, 1);
      expect(findInvalidIndex(chain)).toBe(index);
    }),
  );
});

test('swapped entries are detected at the first index, even when renumbered', () => {
  fc.assert(
    fc.property(chainWithIndex, ({ chain, index }) => {
      const reorderedChain = chain
        .with(index, { ...chain[index + 1]!, seq: index + 1 })
        .with(index + 1, { ...chain[index]!, seq: index + 2 });
      expect(findInvalidIndex(reorderedChain)).toBe(index);
    }),
  );
});
