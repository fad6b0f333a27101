import { readFile } from 'node:fs/promises';
import type { Run } from '@binnacle/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { uploadProcessedFile, waitUntilProcessed } from '../attachmentClient';
import { archiveSampleFiles, getSamplePath } from '../sampleFiles';
import { startSharedServer } from './sharedServer';

const THROWING_CODE = 'function read() { throw new Error("no header"); }';

const server = await startSharedServer();
let client: ApiClient;

beforeEach(async () => {
  server.model.requests.length = 0;
  client = await signIn(server);
  await client.allow('files.read', 'files.extend');
});

async function uploadTrack(uploader = client) {
  const gpx = await readFile(getSamplePath('harbour-walk.gpx'));
  return uploadProcessedFile(uploader, 'walk.gpx', gpx);
}

async function askAboutTrack() {
  const attachment = await uploadTrack();
  const run = await client.ask('Where is the tea room?', {
    attachmentIds: [attachment.id],
  });
  return { attachment, run };
}

const waitForPrompt = (run: Run) => client.runWhen(run, ({ prompt }) => prompt);

async function reviewProposal(run: Run, confirmed: boolean) {
  const { prompt } = await waitForPrompt(run);
  const socket = await client.connect();
  socket.send({
    type: 'answer_confirmation',
    runId: run.id,
    promptId: prompt!.id,
    confirmed,
  });
  return client.settled(run).finally(socket.close);
}

async function installHandler() {
  await reviewProposal((await askAboutTrack()).run, true);
  return (await client.get('/format-handlers')).items[0];
}

const getHandlerRequests = () =>
  server.model.requests.filter(({ name }) => name === 'handler');

/** Replies with each of `codes` in turn, then with the stand-in's reader. */
function scriptHandlerCode(...codes: string[]) {
  server.scriptModel(({ name }) =>
    name === 'handler' && codes.length > 0
      ? { code: codes.shift() }
      : undefined,
  );
}

describe('permission', () => {
  test('is requested before any code is generated', async () => {
    await client.decide('files.extend', 'unset');
    const { prompt } = await waitForPrompt((await askAboutTrack()).run);
    expect(prompt).toMatchObject({
      kind: 'permission',
      name: 'Format Extension',
    });
    expect(getHandlerRequests()).toEqual([]);
  });

  test.each(['files.extend', 'files.read'])(
    'denied for %s keeps the sample from the model',
    async tool => {
      await client.decide(tool, 'denied');
      const { steps } = await client.settled((await askAboutTrack()).run);
      expect(steps[0]).toMatchObject({
        tool: 'files.extend',
        status: 'denied',
      });
      expect(getHandlerRequests()).toEqual([]);
    },
  );
});

describe('a proposal', () => {
  test('shows the code and what it extracted', async () => {
    const { prompt } = await waitForPrompt((await askAboutTrack()).run);
    expect(prompt).toMatchObject({
      action: {
        kind: 'approve_handler',
        code: expect.stringContaining('function read(file)'),
        preview: {
          text: expect.stringContaining('old net loft'),
          tables: [
            { name: 'wpt', rowCount: 3 },
            { name: 'trkpt', rowCount: 8 },
          ],
        },
      },
    });
  });

  test('reads no file before approval', async () => {
    await waitForPrompt((await askAboutTrack()).run);
    expect((await uploadTrack()).state).toBe('unsupported');
  });

  test('once approved, resumes the waiting task', async () => {
    const { components } = await reviewProposal(
      (await askAboutTrack()).run,
      true,
    );
    expect(JSON.stringify(components)).toContain('old net loft');
  });

  test.each([
    [true, 'active', 'ready'],
    [false, 'rejected', 'unsupported'],
  ])(
    'with confirmed=%s becomes %s, and its file %s',
    async (confirmed, status, state) => {
      const { attachment, run } = await askAboutTrack();
      await reviewProposal(run, confirmed);
      expect((await client.get('/format-handlers')).items).toMatchObject([
        { status, version: 1 },
      ]);
      expect((await waitUntilProcessed(client, attachment)).state).toBe(state);
    },
  );

  test.each([
    [true, 'handler.approve', 'confirmed'],
    [false, 'handler.reject', 'rejected'],
  ])(
    'with confirmed=%s is audited as %s',
    async (confirmed, action, outcome) => {
      await reviewProposal((await askAboutTrack()).run, confirmed);
      const entries = (await client.audit()).filter(entry =>
        entry.action.startsWith('handler.'),
      );
      expect(entries).toMatchObject([
        { action: 'handler.propose' },
        { action, outcome },
      ]);
    },
  );
});

describe('repair', () => {
  test('sends the error back to the model', async () => {
    scriptHandlerCode(THROWING_CODE);
    await waitForPrompt((await askAboutTrack()).run);
    expect(getHandlerRequests()[1]?.input).toContain('Error: no header');
  });

  test('stops after two attempts, with the cause', async () => {
    scriptHandlerCode(THROWING_CODE, THROWING_CODE, THROWING_CODE);
    const run = await client.settled((await askAboutTrack()).run);
    expect(run.error).toMatch(/failed after 2 repairs.*no header/);
    expect(getHandlerRequests()).toHaveLength(3);
  });
});

describe('an active handler', () => {
  test("reads the user's later files", async () => {
    await installHandler();
    expect((await uploadTrack()).state).toBe('ready');
  });

  test('reads archive members', async () => {
    await installHandler();
    const archive = await archiveSampleFiles(['harbour-walk.gpx']);
    const { members } = await uploadProcessedFile(client, 'walks.tar', archive);
    expect((await waitUntilProcessed(client, members[0]!)).state).toBe('ready');
  });

  test("does not read another user's files", async () => {
    await installHandler();
    expect((await uploadTrack(await signIn(server))).state).toBe('unsupported');
  });

  test('that throws on a later file fails that file with the cause', async () => {
    scriptHandlerCode(
      'function read({ text }) { return { text: /<desc>(.*)<\\/desc>/.exec(text)[1] }; }',
    );
    await installHandler();
    const gpx = '<?xml version="1.0"?><gpx></gpx>';
    expect(await uploadProcessedFile(client, 'bare.gpx', gpx)).toMatchObject({
      state: 'failed',
      error: expect.stringMatching(
        /\.gpx handler couldn’t read this file.*TypeError/,
      ),
    });
  });

  test('reads no more files once removed', async () => {
    await client.delete(`/format-handlers/${(await installHandler()).id}`);
    expect((await uploadTrack()).state).toBe('unsupported');
  });

  test('cannot be removed by another user', async () => {
    const { id } = await installHandler();
    const otherClient = await signIn(server);
    expect(
      (await otherClient.request('DELETE', `/format-handlers/${id}`)).status,
    ).toBe(404);
  });
});
