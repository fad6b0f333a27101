import { appFrameSchema } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import {
  describeMutation,
  generateMutations,
  listFieldPaths,
  serializeJson,
  type Mutation,
} from '../badInput/mutations';
import {
  buildRequest,
  createValidInput,
  listInputPaths,
  listRoutes,
  type Route,
} from '../badInput/requests';
import {
  createOwner,
  RESOURCE_FACTORIES,
  stopActiveRuns,
} from '../badInput/resources';
import { VALID_FRAMES } from '../badInput/validInputs';
import { openSocket, type SocketClient } from '../socketClient';
import { startSharedServer } from './sharedServer';

const FRAME_TYPES = appFrameSchema.options.map(({ shape }) => shape.type.value);

const server = await startSharedServer();
const otherOwner = await createOwner(server, 'marmalade');
const foreignIds: string[] = [];
for (const createResource of Object.values(RESOURCE_FACTORIES)) {
  foreignIds.push(...Object.values(await createResource(otherOwner)));
}
const initialForeignData = await loadForeignData();
let clientCount = 0;

// Covers the jobs that accepted input has started.
afterEach(async () => {
  await expect
    .poll(() => server.context.db.$count(sql`graphile_worker.jobs`))
    .toBe(0);
  const errorLines = server.logs
    .splice(0)
    .filter(line => line.includes('Unexpected error'));
  expect(errorLines).toEqual([]);
});

function loadForeignData() {
  return Promise.all([otherOwner.user.get('/sync'), otherOwner.user.audit()]);
}

/** Returns a new user at a new address, and thus with unused rate limits. */
async function createRouteClient(route: Route) {
  const owner = await createOwner(server);
  const input = await createValidInput(owner, route);
  clientCount += 1;
  const remoteAddress = `127.1.${Math.floor(clientCount / 256)}.${clientCount % 256}`;
  return {
    fieldPaths: listInputPaths(input),
    sendRequest: (mutation: Mutation) =>
      server.api.inject({
        ...buildRequest(owner, route, input, mutation),
        remoteAddress,
      }),
  };
}

/** Sends `text`, and returns every frame received until it was handled. */
async function exchangeFrame(client: SocketClient, text: string) {
  client.socket.send(text);
  client.send({ type: 'ping' });
  await Promise.race([
    client.next(({ type }) => type === 'pong'),
    client.closed,
  ]);
  client.close();
  return JSON.stringify(client.frames);
}

describe.each(listRoutes(server.api))('$method $url', route => {
  test('has an unmutated input that passes validation', async () => {
    const { body } = await (await createRouteClient(route)).sendRequest({});
    expect(body).not.toMatch(/"code":"(invalid|bad_request|not_found)"/);
  });

  test('answers bad input without a server error or foreign data', async () => {
    let client = await createRouteClient(route);
    const failures: string[] = [];
    for (const mutation of generateMutations(client.fieldPaths, foreignIds)) {
      let response = await client.sendRequest(mutation);
      if (response.statusCode === 429) {
        client = await createRouteClient(route);
        response = await client.sendRequest(mutation);
      }
      const { statusCode, body } = response;
      if (statusCode >= 500 || body.includes(otherOwner.marker)) {
        failures.push(`${statusCode} for ${describeMutation(mutation)}`);
      }
    }
    expect(failures).toEqual([]);
  });
});

test.each(FRAME_TYPES)(
  'a bad %s frame causes no server error and returns no foreign data',
  async type => {
    const owner = await createOwner(server);
    const createFrame = async () => ({
      type,
      ...(await VALID_FRAMES[type](owner)),
    });
    let frame = await createFrame();
    const fieldPaths = listFieldPaths(frame, 'frame');
    const failures: string[] = [];
    for (const mutation of generateMutations(fieldPaths, foreignIds)) {
      const client = await openSocket(server.url);
      if (type !== 'hello') {
        client.send({ type: 'hello', token: owner.user.tokens().accessToken });
      }
      const replies = await exchangeFrame(
        client,
        serializeJson(frame, 'frame', mutation),
      );
      if (
        replies.includes('"internal"') ||
        replies.includes(otherOwner.marker)
      ) {
        failures.push(describeMutation(mutation));
      }
      // An accepted frame may have closed its prompt.
      if (!replies.includes('"type":"error"')) {
        frame = await createFrame();
      }
    }
    await stopActiveRuns(owner);
    expect(failures).toEqual([]);
  },
);

test('none of that input changed the other user’s data', async () => {
  expect(await loadForeignData()).toEqual(initialForeignData);
});
