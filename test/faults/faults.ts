import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster';
import { waitUntil } from './clusterClient';
import { STATEMENT_PATTERNS } from './databaseProxy';
import { SERVICE_FAULTS } from './faultyServices';
import { createRandom } from './random';

const MAX_FAULT_INTERVAL_MS = 2000;
const SERVICE_FAULT_RATE = 0.75;

const random = createRandom('faults');

function sleepRandomInterval() {
  return sleep(random.nextFraction() * MAX_FAULT_INTERVAL_MS);
}

export async function killNodes({ nodes }: Cluster, killCount: number) {
  for (let index = 0; index < killCount; index += 1) {
    await sleepRandomInterval();
    const node = random.pickItem(nodes);
    const exitCode = await node.kill();
    await node.start();
    assert.equal(exitCode, null, `${node.url} had crashed before SIGKILL`);
  }
}

export async function freezeNode({ nodes }: Cluster, durationMs: number) {
  const pid = random.pickItem(nodes).getPid();
  process.kill(pid, 'SIGSTOP');
  await sleep(durationMs);
  process.kill(pid, 'SIGCONT');
}

export async function cutConnections({ proxy }: Cluster, cutCount: number) {
  for (let index = 0; index < cutCount; index += 1) {
    await sleepRandomInterval();
    proxy.cutConnections();
  }
}

export function blockDatabase({ proxy }: Cluster, durationMs: number) {
  return proxy.withOutage(() => sleep(durationMs));
}

export async function dropCommitReplies(
  { proxy }: Cluster,
  replyCount: number,
) {
  for (let index = 0; index < replyCount; index += 1) {
    await proxy.dropNextReply(STATEMENT_PATTERNS.commit);
  }
}

/**
 * Resolves once the model, search and pages have each had every fault `repeatCount`
 * times. Stalled responses stay open until the server closes them.
 */
export async function degradeServices(
  { services }: Cluster,
  repeatCount: number,
) {
  const pendingFaults = new Map(
    ['model', 'searxng', 'web'].map(service => [
      service,
      Array.from({ length: repeatCount }, () => SERVICE_FAULTS).flat(),
    ]),
  );
  services.setFaultSelector(service =>
    random.nextFraction() < SERVICE_FAULT_RATE
      ? pendingFaults.get(service)?.pop()
      : undefined,
  );
  await waitUntil('all service faults', () =>
    [...pendingFaults.values()].every(faults => faults.length === 0),
  );
}
