import {
  CONFIRMATION_LIFETIME_MS,
  MAX_WORKSPACE_READ_BYTES,
} from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { startServices } from '../../test/app/startServices';
import { signedInPlatform } from '../../test/app/testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const GRANT = { uri: 'file:///Reports', path: '/Reports' };
const FILE_ENTRY = { name: 'notes.txt', type: 'file', sizeBytes: 5 };

async function startDevice(actionFields = {}) {
  const server = startScriptedServer();
  server.routes['PUT /workspace'] = ({ body }) => ({
    ...server.account,
    ...body,
    grantedAt: null,
  });
  const folder = {
    findEntry: jest.fn(async () => FILE_ENTRY),
    readBase64: jest.fn(async () => 'aGVsbG8='),
    writeText: jest.fn(),
    deleteFile: jest.fn(),
  };
  const workspace = {
    pickFolder: async () => GRANT,
    openFolder: async () => folder,
    releaseFolder: jest.fn(async () => {}),
  };
  const platform = { ...(await signedInPlatform(server)), workspace };
  const app = await startServices(platform);
  await app.workspace.chooseFolder();
  const prompt = {
    runId: uuid(),
    promptId: uuid(),
    action: {
      kind: 'device',
      deviceId: server.account.deviceId,
      folderUri: GRANT.uri,
      folderPath: GRANT.path,
      operation: 'delete',
      path: 'notes.txt',
      ...actionFields,
    },
  };
  return {
    server,
    platform,
    app,
    folder,
    prompt,
    inspectAction: () => app.deviceActions.inspectAction(prompt),
    confirmAction: () => app.deviceActions.confirmAction(prompt, false),
    sendRequest() {
      server.sockets.broadcast({
        type: 'device_request',
        promptId: prompt.promptId,
      });
      return jest.advanceTimersByTimeAsync(0);
    },
    restartApp() {
      app.quit();
      return startServices(platform);
    },
    getOutcomes: () =>
      server.sockets.received
        .filter(({ type }) => type === 'device_result')
        .map(({ outcome }) => outcome),
  };
}

describe('inspection', () => {
  test.each([
    { path: '../secret.txt' },
    { operation: 'move', destination: '/Reports-old/notes.txt' },
    { folderPath: '/', path: 'etc/passwd' },
  ])('reports %j as denied', async fields => {
    const device = await startDevice(fields);
    await device.inspectAction();
    expect(device.getOutcomes()).toEqual(['denied']);
  });

  test('does not tell the server that a file is missing', async () => {
    const device = await startDevice();
    device.folder.findEntry.mockResolvedValue(undefined);
    await device.inspectAction();
    expect(device.getOutcomes()).toEqual([]);
  });

  test('rejects a read above MAX_WORKSPACE_READ_BYTES', async () => {
    const device = await startDevice({ operation: 'read' });
    device.folder.findEntry.mockResolvedValue({
      ...FILE_ENTRY,
      sizeBytes: MAX_WORKSPACE_READ_BYTES + 1,
    });
    expect((await device.inspectAction()).reason).toContain('too large');
  });

  test('rejects a move onto the same file in another letter case', async () => {
    const device = await startDevice({
      operation: 'move',
      destination: 'Notes.txt',
    });
    expect((await device.inspectAction()).reason).toContain('same file');
  });
});

describe('a request executes nothing', () => {
  test('without a confirmation', async () => {
    const device = await startDevice();
    await device.inspectAction();
    await device.sendRequest();
    expect(device.folder.deleteFile).not.toHaveBeenCalled();
  });

  test.each([
    [
      'a rejection',
      ({ app, prompt }) => app.deviceActions.rejectAction(prompt),
    ],
    ['a revocation', ({ app }) => app.workspace.revokeFolder()],
    [
      'expiry',
      () => jest.setSystemTime(Date.now() + CONFIRMATION_LIFETIME_MS + 1),
    ],
  ])('when %s follows the confirmation', async (_, invalidate) => {
    const device = await startDevice();
    await device.confirmAction();
    await invalidate(device);
    await device.sendRequest();
    expect(device.folder.deleteFile).not.toHaveBeenCalled();
  });

  test('if it would replace a file without a warning', async () => {
    const device = await startDevice({ operation: 'write', content: 'new' });
    await device.confirmAction();
    await device.sendRequest();
    expect(device.folder.writeText).not.toHaveBeenCalled();
  });
});

describe('an action executes once', () => {
  test('for concurrent requests', async () => {
    const device = await startDevice();
    await device.confirmAction();
    await Promise.all([device.sendRequest(), device.sendRequest()]);
    expect(device.folder.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('when its prompt is resent and confirmed again', async () => {
    const device = await startDevice();
    await device.confirmAction();
    await device.sendRequest();
    await device.confirmAction();
    await device.sendRequest();
    expect(device.folder.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('when the app restarts during execution', async () => {
    const device = await startDevice();
    device.folder.deleteFile.mockReturnValue(new Promise(() => {}));
    await device.confirmAction();
    await device.sendRequest();
    await device.restartApp();
    await device.sendRequest();
    expect(device.folder.deleteFile).toHaveBeenCalledTimes(1);
    expect(device.getOutcomes()).toEqual(['error']);
  });

  test('when its upload must be retried', async () => {
    const device = await startDevice({ operation: 'read' });
    device.server.routes[
      `PUT /workspace/requests/${device.prompt.promptId}/data`
    ] = jest
      .fn()
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    await device.confirmAction();
    await device.sendRequest();
    await jest.advanceTimersByTimeAsync(2000);
    expect(device.folder.readBase64).toHaveBeenCalledTimes(1);
    expect(device.getOutcomes()).toEqual(['done']);
  });
});

test('a stored result is resent after an app restart', async () => {
  const device = await startDevice();
  await device.confirmAction();
  await device.sendRequest();
  await device.restartApp();
  await device.sendRequest();
  expect(device.getOutcomes()).toEqual(['done', 'done']);
});

test('an offline revocation is reported on reconnection', async () => {
  const { server, app } = await startDevice();
  server.network.state = 'down';
  server.sockets.drop();
  await app.workspace.revokeFolder();
  server.network.state = 'up';
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.requests('PUT /workspace').at(-1).body.folderUri).toBeNull();
});

test('a revoked session releases the folder', async () => {
  const { server, platform } = await startDevice();
  server.sockets.broadcast({ type: 'signed_out', reason: 'revoked' });
  await jest.advanceTimersByTimeAsync(0);
  expect(platform.workspace.releaseFolder).toHaveBeenCalledWith(GRANT);
});
