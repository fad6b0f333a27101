import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startCluster, type Cluster } from '../faults/cluster';
import {
  blockDatabase,
  cutConnections,
  degradeServices,
  dropCommitReplies,
  freezeNode,
  killNodes,
} from '../faults/faults';
import { assertNoInternalError } from '../faults/invariants';
import { runScenario } from '../faults/scenario';

vi.setConfig({ testTimeout: 180_000 });

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

test('runs end without an internal error when services stall, disconnect or send garbage', async () => {
  const { violations } = await runScenario(cluster, {
    userCount: 1,
    assertRun: assertNoInternalError,
    async injectFaults() {
      await degradeServices(cluster, 1);
      cluster.services.closeStalledResponses();
    },
  });
  expect(violations).toEqual([]);
});

test('process and database faults lose, duplicate and fail nothing', async () => {
  const { violations } = await runScenario(cluster, {
    userCount: 1,
    async injectFaults() {
      await dropCommitReplies(cluster, 10);
      await cutConnections(cluster, 2);
      await blockDatabase(cluster, 1000);
      await freezeNode(cluster, 7000);
      await killNodes(cluster, 2);
    },
  });
  expect(violations).toEqual([]);
});
