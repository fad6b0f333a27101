import {
  CONFIRMATION_LIFETIME_MS,
  DEVICE_TIMEOUT_MS,
} from '@binnacle/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDeviceIntent } from '../../server/src/agents/device/deviceIntent';
import { loadTask } from '../../server/src/runs/briefing';
import { findRun } from '../../server/src/runs/changeRun';
import { createDeviceRequestCleanup } from '../../server/src/workspace/deviceRequests';
import { signIn, type ApiClient } from '../apiClient';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';
import {
  answerWithFile,
  FOLDER,
  signInWithWorkspace,
  startDeviceAction,
} from './workspaceDevice';

const DELETE_QUESTION = 'Delete notes.txt from my workspace';
const NO_FOLDER = { folderUri: null, folderPath: null };

const server = await startSharedServer();
let user: ApiClient;
beforeEach(async () => {
  user = await signInWithWorkspace(server);
});

async function getOutcomes(action: string) {
  const entries = await user.audit();
  return entries
    .filter(entry => entry.action === action)
    .map(({ outcome }) => outcome);
}

describe('the workspace record', () => {
  test('belongs to one device', async () => {
    const otherDevice = await signIn(server, user.email);
    expect(await user.get('/workspace')).toMatchObject(FOLDER);
    expect(await otherDevice.get('/workspace')).toMatchObject(NO_FOLDER);
  });

  test('audits a repeated grant once', async () => {
    await user.put('/workspace', FOLDER);
    expect(await getOutcomes('workspace.grant')).toEqual(['confirmed']);
  });

  test('audits a revocation', async () => {
    await user.put('/workspace', NO_FOLDER);
    expect(await getOutcomes('workspace.revoke')).toEqual(['confirmed']);
  });

  test('denies a waiting action when it is revoked', async () => {
    const { run } = await startDeviceAction(user, DELETE_QUESTION);
    await user.put('/workspace', NO_FOLDER);
    expect((await user.settled(run)).steps[0]?.status).toBe('denied');
  });
});

describe('a refusal before any prompt', () => {
  test.each([
    'Read /etc/passwd',
    'Read ../secret.txt in my workspace',
    `Delete ${FOLDER.folderPath}-private/notes.txt`,
    'Move notes.txt to ../notes.txt',
    'Write "hello" to %2e%2e/notes.txt',
  ])('is logged as denied for %j', async question => {
    await user.answer(question);
    expect(await getOutcomes('tool.use')).toEqual(['denied']);
  });

  test('links to Settings when there is no folder', async () => {
    await user.put('/workspace', NO_FOLDER);
    const [notice] = getPayloads(await user.answer(DELETE_QUESTION), 'card');
    expect(notice.action.kind).toBe('open_workspace');
  });

  test('names the browser when it lacks support', async () => {
    await user.put('/workspace', { ...NO_FOLDER, supported: false });
    const { steps } = await user.answer(DELETE_QUESTION);
    expect(steps[0]?.error).toContain('This browser can’t');
  });

  test('applies to a scheduled run, which has no device', async () => {
    const { db } = server.context;
    const { id: runId } = await user.answer('Hello');
    const run = await findRun(db, { userId: user.userId, runId });
    const task = await loadTask(
      db,
      { ...run, deviceId: null },
      { position: 2, scope: 'general' },
    );
    const intent = getDeviceIntent(
      { operation: 'list', path: '', value: '' },
      task,
      [],
    );
    expect(intent.refusal).toContain('scheduled tasks');
  });
});

describe('the confirmation', () => {
  test.each([
    ['List the files in my workspace', { operation: 'list', path: '' }],
    [
      `Read ${FOLDER.folderPath}/a/b.txt`,
      { operation: 'read', path: 'a/b.txt' },
    ],
    [
      'Write "Buy rope" to todo.txt',
      { operation: 'write', content: 'Buy rope\n' },
    ],
    [
      'Move notes.txt to archive',
      { operation: 'move', destination: 'archive/notes.txt' },
    ],
    ['Delete "old notes.txt"', { operation: 'delete', path: 'old notes.txt' }],
  ])(
    'is required for %j although the tool is allowed',
    async (question, expected) => {
      const { action } = await startDeviceAction(user, question);
      expect(action).toMatchObject(expected);
    },
  );

  test('logs no tool use after a rejection', async () => {
    const { run, sendAnswer } = await startDeviceAction(user, DELETE_QUESTION);
    sendAnswer(false);
    await user.settled(run);
    expect(await getOutcomes('tool.use')).toEqual([]);
  });

  test.each([
    { type: 'answer_confirmation', confirmed: true },
    { type: 'device_result', outcome: 'denied' },
  ] as const)('refuses $type from another device', async frame => {
    const { ids } = await startDeviceAction(user, DELETE_QUESTION);
    const socket = await (await signIn(server, user.email)).connect();
    socket.send({ ...frame, ...ids });
    const { error } = await socket.next(({ type }) => type === 'error');
    expect(error.code).toBe('wrong_device');
  });
});

describe('a device result', () => {
  test('logs a denial that precedes the confirmation', async () => {
    const { run, sendResult } = await startDeviceAction(user, DELETE_QUESTION);
    sendResult({ outcome: 'denied', reason: 'Outside.' });
    await user.settled(run);
    expect(await getOutcomes('tool.use')).toEqual(['denied']);
  });

  test.each(['done', 'denied', 'error'] as const)(
    'ends a confirmed step as %s',
    async outcome => {
      const device = await startDeviceAction(user, DELETE_QUESTION);
      await device.confirmAction();
      device.sendResult({ outcome });
      expect((await user.settled(device.run)).steps[0]?.status).toBe(outcome);
    },
  );

  test('is recorded once when it is sent twice', async () => {
    const device = await startDeviceAction(user, DELETE_QUESTION);
    device.sendAnswer(true);
    device.sendResult({ outcome: 'done' });
    device.sendResult({ outcome: 'error' });
    await user.settled(device.run);
    expect(await getOutcomes('workspace.execute')).toEqual(['allowed']);
  });

  test('is requested again after a server restart', async () => {
    const { run, ids, confirmAction } = await startDeviceAction(
      user,
      DELETE_QUESTION,
    );
    await confirmAction();
    await server.restart();
    const socket = await user.connect();
    await socket.next(({ type }) => type === 'device_request');
    socket.send({ type: 'device_result', ...ids, outcome: 'done' });
    expect((await user.settled(run)).steps[0]?.status).toBe('done');
  });

  test('times out after DEVICE_TIMEOUT_MS', async () => {
    const { run, confirmAction } = await startDeviceAction(
      user,
      DELETE_QUESTION,
    );
    await confirmAction();
    server.clock.advance(DEVICE_TIMEOUT_MS);
    expect((await user.settled(run)).error).toContain('didn’t report back');
  });
});

describe('uploaded data', () => {
  const READ_QUESTION = 'Read notes.txt in my workspace';

  test('is refused from another device', async () => {
    const { dataPath, confirmAction } = await startDeviceAction(
      user,
      READ_QUESTION,
    );
    await confirmAction();
    const otherDevice = await signIn(server, user.email);
    const { status } = await otherDevice.request('PUT', dataPath, {
      type: 'file',
      base64: '',
    });
    expect(status).toBe(404);
  });

  test('is deleted after its run has ended', async () => {
    const run = await answerWithFile(user, READ_QUESTION, 'Buy rope');
    server.clock.advance(CONFIRMATION_LIFETIME_MS);
    await createDeviceRequestCleanup(server.context).run();
    expect(
      await server.database.query(
        'select 1 from device_requests where run_id = $1',
        [run.id],
      ),
    ).toEqual([]);
  });
});
