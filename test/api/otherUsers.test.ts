import { randomUUID } from 'node:crypto';
import { SOCKET_UNAUTHORISED } from '@binnacle/protocol';
import { expect, test } from 'vitest';
import { openSocket } from '../socketClient';
import { probeServer } from './probeServer';

const { server, plan, newUser } = probeServer();

async function ownerAndStranger() {
  const [owner, stranger] = [await newUser(), await newUser()];
  plan(['research.web', 'private query']);
  const id = randomUUID();
  const asked = await owner.ask('A private question', { id });
  const run = await owner.runWhen(asked, ({ prompt }) => prompt);
  return { owner, stranger, run, messageId: id };
}

test('another user’s conversation and run are not found', async () => {
  const { owner, stranger, run, messageId } = await ownerAndStranger();
  const path = `/conversations/${run.conversationId}`;
  const attempts: [string, string, unknown?][] = [
    ['GET', `/runs/${run.id}`],
    ['GET', path],
    ['PATCH', path, { title: 'Taken' }],
    ['DELETE', path],
    ['GET', `${path}/messages`],
    ['POST', `${path}/messages`, { id: randomUUID(), text: 'Hello' }],
    ['POST', `${path}/messages`, { id: messageId, text: 'Hello' }],
    ['POST', '/conversations', { id: run.conversationId }],
  ];
  for (const attempt of attempts) {
    expect([attempt, (await stranger.request(...attempt)).status]).toEqual([
      attempt,
      404,
    ]);
  }
  await expect(stranger.ask('Hello', { id: messageId })).rejects.toThrow(
    'id_taken',
  );

  for (const list of ['/conversations?q=private', '/sync', '/audit']) {
    const text = JSON.stringify(await stranger.get(list));
    expect(text).not.toContain(run.conversationId);
    expect(text).not.toContain(owner.userId);
  }
  expect(await owner.get(`/runs/${run.id}`)).toEqual(run);
});

test('another user’s socket neither hears a run nor steers it', async () => {
  const { owner, stranger, run } = await ownerAndStranger();
  const ids = { runId: run.id, promptId: run.prompt!.id };
  stranger.socket.send({ ...ids, type: 'answer_permission', answer: 'always' });
  stranger.socket.send({
    ...ids,
    type: 'answer_confirmation',
    confirmed: true,
  });
  stranger.socket.send({ type: 'stop', runId: run.id });
  stranger.socket.send({ type: 'ping' });
  await stranger.socket.next(({ type }) => type === 'pong');

  const heard = stranger.socket.frames.map((f: any) => f.error?.code ?? f.type);
  expect(heard).toEqual([
    'ready',
    'not_found',
    'not_found',
    'not_found',
    'pong',
  ]);
  expect(await owner.get(`/runs/${run.id}`)).toEqual(run);
});

test.each([
  { type: 'hello', token: 'not a token' },
  { type: 'stop', runId: randomUUID() },
] as const)('a socket that opens with a bad $type is closed', async frame => {
  const socket = await openSocket(server().url);
  socket.send(frame);
  expect(await socket.closed).toBe(SOCKET_UNAUTHORISED);
});

test('every route but the public few needs a token', async () => {
  const { paths } = await (await fetch(`${server().url}/openapi.json`)).json();
  // The deletion lookup serves signed-out devices, and needs the account's random id.
  const publicPathPattern =
    /^\/(health|openapi\.json|notice|users\/{id}\/deletion|(auth|oidc|dev)\/.*)$/;
  const protectedPaths = Object.keys(paths).filter(
    path => !publicPathPattern.test(path),
  );
  expect(protectedPaths).toContain('/runs/{id}');
  for (const path of protectedPaths) {
    for (const method of Object.keys(paths[path])) {
      const url = server().url + path.replace(/{\w+}/g, randomUUID());
      const { status } = await fetch(url, { method: method.toUpperCase() });
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  }
});

test('logs hold none of the user’s words, even when the database refuses them', async () => {
  const user = await newUser('research.web');
  plan(['research.web', 'failing marmalade']);
  await user.answer('About marmalade');
  await user.get('/conversations?q=marmalade');
  await server().database.query(
    "alter table messages add check (text <> 'Refused marmalade')",
  );
  await expect(user.ask('Refused marmalade')).rejects.toThrow('went wrong');

  const logs = server().logs.join('');
  expect(logs).toContain('Unexpected error');
  expect(logs).not.toContain('marmalade');
  expect(logs).not.toContain(user.tokens().accessToken);
});
