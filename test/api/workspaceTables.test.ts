import type { Run } from '@binnacle/protocol';
import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../apiClient';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';
import {
  answerWithFile,
  signInWithWorkspace,
  startDeviceAction,
} from './workspaceDevice';

const server = await startSharedServer();
let user: ApiClient;
beforeEach(async () => {
  user = await signInWithWorkspace(server);
  await user.allow('data.analyse', 'data.forecast', 'journal.write');
});

function createCostsCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `N${index},2`);
  return ['Item,Cost', ...rows].join('\n');
}

function readCosts(rowCount: number) {
  return answerWithFile(
    user,
    'Read costs.csv in my workspace',
    createCostsCsv(rowCount),
  );
}

function selectChunks() {
  return server.database.query(
    'select attachment_id, blob_name from attachment_chunks where user_id = $1',
    [user.userId],
  );
}

describe('a read that does not finish', () => {
  const QUESTION = 'Read costs.csv in my workspace about rope';
  const CSV = 'Item,Cost\nRope,12\nPaint,30';

  test('stores no table if it fails', async () => {
    server.scriptModel(({ name }) => {
      if (name === 'answer') {
        throw new Error('The model is unavailable');
      }
    });
    const { state } = await answerWithFile(user, QUESTION, CSV);
    expect(state).toBe('failed');
    expect(await selectChunks()).toEqual([]);
  });

  test('stores no table if it is stopped', async () => {
    const socket = await user.connect();
    const { run, completeAction } = await startDeviceAction(user, QUESTION);
    server.scriptModel(async () => {
      socket.send({ type: 'stop', runId: run.id });
      await user.settled(run);
    });
    const { state } = await completeAction({ type: 'file', base64: btoa(CSV) });
    expect(state).toBe('cancelled');
    expect(await selectChunks()).toEqual([]);
  });
});

test('a table that fits in a workspace file is saved as CSV with every row', async () => {
  const { conversationId } = await readCosts(15_000);
  const { action } = await startDeviceAction(
    user,
    'Save it as copy.csv',
    conversationId,
  );
  expect(action.content.trimEnd().split('\r\n')).toHaveLength(15_001);
});

test('a small table that follows a large one is saved as Markdown with every row', async () => {
  // 29,000 rows are just under the length limit of a workspace file.
  const archive = zipSync({
    'large.csv': strToU8(createCostsCsv(29_000)),
    'small.csv': strToU8(createCostsCsv(200)),
  });
  const run = await answerWithFile(
    user,
    'Read all.zip in my workspace',
    archive,
  );
  const { action } = await startDeviceAction(
    user,
    'Save it as copy.md',
    run.conversationId,
  );
  expect(action.content).toContain('## small\n');
});

test('a table whose text is truncated is not reported as partly read', async () => {
  const cards = getPayloads(await readCosts(250_000), 'card');
  expect(cards.map(({ title }) => title)).toEqual(['Tables']);
});

test('a table with one column per period is forecast from its unpivoted form', async () => {
  const run = await answerWithFile(
    user,
    'Read sales.csv in my workspace and forecast it',
    'Shop,2021,2022,2023,2024\nNorth,10,20,30,40\nSouth,1,2,3,4',
  );
  const [history] = getPayloads(run, 'chart')[0].series;
  expect(history.points.map(({ y }: any) => y)).toEqual([11, 22, 33, 44]);
});

describe('a table too long for a workspace file', () => {
  let run: Run;
  beforeEach(async () => {
    run = await readCosts(50_000);
  });

  function askFollowUp(question: string) {
    return user.answer(question, { conversationId: run.conversationId });
  }

  test('is not stored in the run’s row', async () => {
    const [{ length }] = await server.database.query(
      'select length(steps::text) from runs where id = $1',
      [run.id],
    );
    expect(length).toBeLessThan(20_000);
  });

  test('is not synced as an attachment', async () => {
    const { attachments } = await user.get('/sync?since=0');
    expect(attachments.changed).toEqual([]);
  });

  test('is not synced as a deleted attachment', async () => {
    const { cursor, epoch } = await user.get('/sync?since=0');
    await user.delete(`/conversations/${run.conversationId}`);
    const page = await user.get(`/sync?since=${cursor}&epoch=${epoch}`);
    expect(page.attachments.deleted).toEqual([]);
  });

  test('cannot be attached to a message', async () => {
    const [{ attachment_id: id }] = await selectChunks();
    const { conversationId } = run;
    await expect(
      user.ask('Total the cost', { conversationId, attachmentIds: [id] }),
    ).rejects.toThrow('attachment_not_found');
  });

  test('is totalled in a follow-up while Read attachments is denied', async () => {
    await user.decide('files.read', 'denied');
    const followUp = await askFollowUp('Total it');
    expect(getPayloads(followUp, 'metric')).toContainEqual(
      expect.objectContaining({ value: 100_000 }),
    );
  });

  test('is withheld from a follow-up once Workspace files is denied', async () => {
    await user.decide('device.files', 'denied');
    const { steps } = await askFollowUp('Total it');
    expect(steps).toMatchObject([{ tool: 'data.analyse', status: 'denied' }]);
  });

  test('is still queried in a second follow-up', async () => {
    await askFollowUp('Total it');
    const { steps } = await askFollowUp('Total it by Item');
    expect(steps).toMatchObject([{ summary: '50,000 rows' }]);
  });

  test('is withheld from a second follow-up once Workspace files is denied', async () => {
    await askFollowUp('Total it');
    await user.decide('device.files', 'denied');
    const { steps } = await askFollowUp('Total it by Item');
    expect(steps).toMatchObject([{ tool: 'data.analyse', status: 'denied' }]);
  });

  test('is not saved as a partial CSV', async () => {
    const { steps } = await askFollowUp('Save it as copy.csv');
    expect(steps[0]?.error).toContain('too long to save');
  });

  test('is saved as Markdown with its total row count', async () => {
    const { action } = await startDeviceAction(
      user,
      'Save it as copy.md',
      run.conversationId,
    );
    expect(action.content).toContain('## costs (1–1000 / 50000)');
  });

  test('is reported as shortened in a journal entry', async () => {
    const followUp = await askFollowUp('Save that to my journal');
    expect(getPayloads(followUp, 'card')[0].caption).toContain('shortened');
  });

  test('is deleted with its conversation', async () => {
    expect(await selectChunks()).not.toEqual([]);
    await user.delete(`/conversations/${run.conversationId}`);
    expect(await selectChunks()).toEqual([]);
  });
});
