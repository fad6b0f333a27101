import { strToU8, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { linesOf } from '../../dev/sampleWeb/page';
import { lighthouseRescue } from '../../dev/sampleWeb/topics/lighthouseRescue';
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
beforeAll(async () => {
  user = await signInWithWorkspace(server);
  await user.allow('data.analyse', 'research.web');
});

describe('reading', () => {
  test('shows a short file verbatim', async () => {
    const run = await answerWithFile(
      user,
      'Read todo.txt in my workspace',
      'Buy rope\nPaint hull',
    );
    expect(getPayloads(run, 'card')[0].body).toMatch(
      /^- Buy rope .*\n- Paint hull /,
    );
  });

  test.each([
    'Read report.md in my workspace and summarise it',
    'What does report.md in my workspace say about the lighthouse?',
  ])('cites the document for %j', async question => {
    const report = lighthouseRescue.body.flatMap(linesOf).join('\n');
    const run = await answerWithFile(user, question, report);
    expect(getPayloads(run, 'citations')[0][0]).toMatchObject({
      title: 'report.md',
      quotes: expect.arrayContaining([expect.any(String)]),
    });
  });

  test('passes every row of a file larger than a socket frame to the data agent', async () => {
    const rows = Array.from(
      { length: 30_000 },
      (_, index) => `Item ${index};1,50 €`,
    );
    const run = await answerWithFile(
      user,
      'Read costs.csv in my workspace and total it',
      ['Item;Cost', ...rows].join('\n'),
    );
    expect(getPayloads(run, 'metric')).toContainEqual(
      expect.objectContaining({ value: 45_000, unit: '€' }),
    );
  });

  test('reads the members of an archive', async () => {
    const archive = zipSync({ 'todo.txt': strToU8('Buy rope') });
    const run = await answerWithFile(
      user,
      'Read old.zip in my workspace',
      archive,
    );
    expect(getPayloads(run, 'card')[0].title).toBe('old.zip/todo.txt');
  });

  test('explains an unsupported format', async () => {
    const run = await answerWithFile(
      user,
      'Read raw.bin in my workspace',
      Uint8Array.of(0, 1, 2, 0),
    );
    expect(run.error).toContain('can’t read this format');
  });
});

describe('saving', () => {
  async function getSavedContent(path: string, conversationId: string) {
    const { action } = await startDeviceAction(
      user,
      `Save it as ${path}`,
      conversationId,
    );
    return action.content;
  }

  test('writes sources as Markdown footnotes', async () => {
    const { conversationId } = await user.answer(
      'What is the latest news on heat pumps?',
    );
    expect(await getSavedContent('news.md', conversationId)).toMatch(
      /\[\^1\]\n[^]*\n\[\^1\]: .+ <http/,
    );
  });

  test('escapes formulas in CSV', async () => {
    const { completeAction } = await startDeviceAction(
      user,
      'List my workspace',
    );
    const { conversationId } = await completeAction({
      type: 'listing',
      entries: [{ name: '=1+1', type: 'file', sizeBytes: 7 }],
      totalCount: 1,
    });
    expect(await getSavedContent('files.csv', conversationId)).toContain(
      `"'=1+1","File",7\r\n`,
    );
  });

  test.each([
    ['todo.csv', 'no table'],
    ['todo.pdf', '.md, .txt or .csv'],
  ])('refuses to save prose as %s', async (path, expectedReason) => {
    const { steps } = await user.answer(
      `Save "Buy rope" to ${path} in my workspace`,
    );
    expect(steps[0]?.error).toContain(expectedReason);
  });
});
