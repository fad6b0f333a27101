import { setTimeout as sleep } from 'node:timers/promises';
import { createUser } from '../../bench/harness/user';
import { signIn } from '../apiClient';
import type { Cluster } from './cluster';
import type { Random } from './random';

const RECOVERY_TIMEOUT_MS = 300_000;

export type ClusterClient = Awaited<ReturnType<typeof createClusterClient>>;

/** Polls until `getValue` returns a truthy value. `description` names it in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  intervalMs = 500,
) {
  const deadline = performance.now() + RECOVERY_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
  }
  throw new Error(`Timed out waiting for ${description}`);
}

/** A new user who sends each request to a random node, and retries network errors and 503s. */
export async function createClusterClient({ nodes }: Cluster, random: Random) {
  const { email, userId, tokens } = await createUser(nodes[0]);
  const nodeClients = await Promise.all(
    nodes.map(node => signIn(node, email, tokens())),
  );

  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await waitUntil(`${method} ${path}`, async () => {
      const attempt = await random
        .pickItem(nodeClients)
        .request(method, path, body)
        .catch(() => undefined);
      return attempt?.status === 503 ? undefined : attempt;
    });
    if (response.status >= 400) {
      throw new Error(`${method} ${path}: ${JSON.stringify(response)}`);
    }
    return response.body;
  }

  return { userId, accessToken: tokens().accessToken as string, sendRequest };
}
