import { beforeEach, describe, expect, test } from 'vitest';
import { lighthouseRescue } from '../../dev/sampleWeb/topics/lighthouseRescue';
import { signIn, type ApiClient } from '../apiClient';
import { putEntry } from '../journalFixtures';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let user: ApiClient;
server.clock.set('2027-01-07T23:30:00Z');
beforeEach(async () => {
  user = await signIn(server);
  await user.allow('journal.read', 'journal.write', 'summarise.page');
});

const listEntries = async () => (await user.get('/journal')).items;

describe('journal.read', () => {
  test('cites the entry and sentence behind the answer', async () => {
    const body = 'I walked to the lighthouse with Ingrid before breakfast.';
    const { id } = await putEntry(user, { body });
    await putEntry(user, { body: 'The boiler broke again this morning.' });
    const run = await user.answer('What did I write about walking?');
    expect(getPayloads(run, 'citations')[0]).toMatchObject([
      { journalEntryId: id, quotes: [body] },
    ]);
  });

  test('finds an old entry with a rare word among many partial matches', async () => {
    const { id } = await putEntry(user, {
      date: '2019-05-01',
      body: 'We had dinner in Tromsø under the midnight sun.',
    });
    for (let index = 0; index < 31; index++) {
      await putEntry(user, { body: 'We had dinner at home as we always do.' });
    }
    const run = await user.answer('What did I write about dinner in Tromsø?');
    expect(getPayloads(run, 'citations')[0][0].journalEntryId).toBe(id);
  });

  test('charts the mean mood of each day in the period', async () => {
    await putEntry(user, { date: '2026-12-31', mood: 1 });
    await putEntry(user, { date: '2027-01-02', mood: 2 });
    await putEntry(user, { date: '2027-01-02', mood: 5 });
    await putEntry(user, { date: '2027-01-03', mood: null });
    await putEntry(user, { date: '2027-01-04', mood: 4 });
    const run = await user.answer('Chart my mood this month');
    expect(getPayloads(run, 'chart')[0].series[0].points).toEqual([
      { x: '2027-01-02', y: 3.5 },
      { x: '2027-01-04', y: 4 },
    ]);
    expect(getPayloads(run, 'metric').map(({ value }) => value)).toEqual([
      3.7, 3,
    ]);
  });

  test('charts a long period by month', async () => {
    await putEntry(user, { date: '2026-03-01', mood: 1 });
    await putEntry(user, { date: '2026-03-31', mood: 2 });
    await putEntry(user, { date: '2026-12-01', mood: 5 });
    const run = await user.answer('Chart my mood');
    expect(getPayloads(run, 'chart')[0].series[0].points).toEqual([
      { x: '2026-03', y: 1.5 },
      { x: '2026-12', y: 5 },
    ]);
  });

  test('builds a timeline from the entries’ dates', async () => {
    await putEntry(user, { date: '2027-01-04', title: 'Back at work' });
    await putEntry(user, { date: '2026-12-24', title: 'Christmas Eve' });
    const run = await user.answer('Show a timeline of my journal');
    expect(getPayloads(run, 'timeline')[0].items).toMatchObject([
      { at: '2026-12-24', label: 'Christmas Eve' },
      { at: '2027-01-04', label: 'Back at work' },
    ]);
  });

  test('does not find another user’s entries', async () => {
    await putEntry(await signIn(server), { body: 'I saw the lighthouse.' });
    const run = await user.answer('What did I write about the lighthouse?');
    expect(getPayloads(run, 'card')).toMatchObject([
      { title: 'No entries found' },
    ]);
  });

  test('sends no entry to the model when denied', async () => {
    await putEntry(user, { body: 'The safe is behind the harpsichord.' });
    await user.decide('journal.read', 'denied');
    const run = await user.answer('What did I write about the safe?');
    expect(run.steps).toMatchObject([{ status: 'denied' }]);
    expect(JSON.stringify(server.model.requests)).not.toContain('harpsichord');
  });
});

describe('journal.write', () => {
  test('saves dictated text on the user’s local date', async () => {
    await user.answer('Add to my journal: Swam at dawn. Mood 5', {
      timezone: 'Europe/Oslo',
    });
    expect(await listEntries()).toMatchObject([
      { date: '2027-01-08', body: 'Swam at dawn.', mood: 5 },
    ]);
  });

  test('copies a long dictation from the message', async () => {
    const text = `We set off at dawn. ${'The sea was calm. '.repeat(200)}Home at last.`;
    const step = {
      tool: 'journal.write',
      title: 'Sailing',
      text: 'We set off at dawn…',
      date: null,
      mood: null,
      tags: [],
      uses: [],
    };
    server.scriptModel(() => ({
      language: 'en',
      steps: [step],
      ask: null,
      write: false,
      title: 'Sailing',
    }));
    await user.answer(`For my journal: ${text}`);
    expect(await listEntries()).toMatchObject([{ body: text }]);
  });

  test('saves the previous answer with its source', async () => {
    const url = `${server.standIns.webUrl}/${lighthouseRescue.path}`;
    const summary = await user.answer(`Summarise ${url}`);
    await user.answer('Summarise this and save it to my journal', {
      conversationId: summary.conversationId,
    });
    const [{ body }] = await listEntries();
    expect(body).toContain(getPayloads(summary, 'citations')[0][0].quotes[0]);
    expect(body).toContain(url);
  });

  test('neither saves nor says "Saved" when denied', async () => {
    await user.decide('journal.write', 'denied');
    const run = await user.answer('Add to my journal: Swam at dawn.');
    expect(await listEntries()).toEqual([]);
    expect(JSON.stringify(run.components)).not.toContain('Saved');
  });

  test('saves nothing when the step that it needs fails', async () => {
    const url = `${server.standIns.webUrl}/missing`;
    const run = await user.answer(`Summarise ${url} and save it to my journal`);
    expect(run.steps).toMatchObject([{ status: 'error' }, { status: 'error' }]);
    expect(await listEntries()).toEqual([]);
  });
});
