import type { Run } from '@binnacle/protocol';
import type { Cluster } from './cluster';
import { createClusterClient, waitUntil } from './clusterClient';
import {
  assertChainIntact,
  assertExactlyOnce,
  assertMatchesBaseline,
  assertNodesHealthy,
} from './invariants';
import {
  askQuestion,
  editJournalEntry,
  QUESTIONS,
  runScheduledTask,
  uploadAttachment,
  type WorkloadContext,
} from './operations';
import { createRandom } from './random';
import { observeSocket, openPausedSocket } from './socketObserver';

const CONCURRENT_RUNS_PER_USER = 10;

export interface Scenario {
  userCount: number;
  injectFaults(cluster: Cluster): Promise<unknown>;
  /** By default, a run must end exactly as it does without faults. */
  assertRun?: typeof assertMatchesBaseline;
}

type Operation = () => Promise<Run | void>;

/** Returns the operations that one user keeps in flight. */
function listOperations(context: WorkloadContext): Operation[] {
  const pickQuestion = () => context.random.pickItem(Object.values(QUESTIONS));
  return [
    ...Array<Operation>(CONCURRENT_RUNS_PER_USER).fill(() =>
      askQuestion(context.client, pickQuestion()),
    ),
    () => runScheduledTask(context, pickQuestion()),
    () => editJournalEntry(context),
    () => uploadAttachment(context),
    () => observeSocket(context),
  ];
}

async function recordBaselines(cluster: Cluster) {
  const client = await createClusterClient(cluster, createRandom('baseline'));
  const runs = await Promise.all(
    Object.values(QUESTIONS).map(question => askQuestion(client, question)),
  );
  return new Map(runs.map(run => [run.question, run]));
}

/** Keeps a workload running during `injectFaults`, and returns the invariants that it violated. */
export async function runScenario(
  cluster: Cluster,
  { userCount, injectFaults, assertRun = assertMatchesBaseline }: Scenario,
) {
  const random = createRandom('workload');
  const baselines = await recordBaselines(cluster);
  const clients = await Promise.all(
    Array.from({ length: userCount }, () =>
      createClusterClient(cluster, random),
    ),
  );
  const pausedSocket = await openPausedSocket(
    cluster.nodes[0].url,
    clients[0]!.accessToken,
  );
  const runs: Run[] = [];
  const violations: string[] = [];
  let isInjecting = true;

  async function recordViolations(checks: Promise<unknown>[]) {
    await Promise.all(
      checks.map(check => check.catch(error => violations.push(error.message))),
    );
  }

  async function repeatOperation(operation: Operation) {
    while (isInjecting) {
      const run = await operation();
      if (run) {
        runs.push(run);
        assertRun(run, baselines.get(run.question)!);
      }
    }
  }

  async function injectAfterRampUp() {
    // By then, the runs in flight are spread over all stages.
    const rampUpRunCount = (userCount * CONCURRENT_RUNS_PER_USER) / 2;
    await waitUntil('the ramp-up', () => runs.length >= rampUpRunCount);
    await injectFaults(cluster).finally(() => {
      isInjecting = false;
    });
  }

  const operations = clients.flatMap(client =>
    listOperations({ cluster, client, random }),
  );
  await recordViolations([
    ...operations.map(repeatOperation),
    injectAfterRampUp(),
  ]);
  await recordViolations([
    assertExactlyOnce(cluster, clients, runs),
    assertNodesHealthy(cluster),
    ...clients.map(assertChainIntact),
  ]);
  pausedSocket.close();
  return { runs, violations };
}
