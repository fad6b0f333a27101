import type { Page } from '@playwright/test';
import { lighthouseRescue } from '../../dev/sampleWeb/topics/lighthouseRescue';
import { putEntry } from '../journalFixtures';
import { expectAccessible } from './accessibility';
import {
  answerPrompt,
  askInNewConversation,
  finishedAnswer,
  send,
} from './asking';
import { expect, test } from './fixtures';
import { waitForServiceWorker } from './serviceWorker';

test.use({ serviceWorkers: 'allow' });

const getBodyField = (page: Page) =>
  page.getByRole('textbox', { name: 'Entry' });

async function editOffline(page: Page, entryId: string, body: string) {
  await page.goto(`/app/journal/entry/${entryId}`);
  await expect(getBodyField(page)).toBeVisible();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.reload();
  await getBodyField(page).fill(body);
  await expect(
    page.getByText('Saved on this device', { exact: true }),
  ).toBeVisible();
}

test('a first entry saves as it is typed', async ({ page, account }) => {
  await page.goto('/app/journal');
  await expect(page.getByText('Write your first entry')).toBeVisible();
  await page.getByRole('button', { name: 'Start writing' }).click();
  await getBodyField(page).pressSequentially('Swam at dawn.');
  await page.getByLabel('Title').fill('Cold water');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByLabel('Date').fill('2026-12-24');
  await page.getByLabel('Tags').pressSequentially('sea, open air');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  expect((await account.get('/journal')).items).toMatchObject([
    {
      title: 'Cold water',
      body: 'Swam at dawn.',
      mood: 4,
      date: '2026-12-24',
      tags: ['sea', 'open air'],
      versionCount: 0,
    },
  ]);
  await expectAccessible(page);
});

test('an entry is deleted after a confirmation', async ({ page, account }) => {
  await putEntry(account, { title: 'Mistake', mood: 2, tags: ['work'] });
  await page.goto('/app/journal');
  await expect(page.getByRole('button', { name: /^Mistake/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Mistake/ }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Write your first entry')).toBeVisible();
  await expect.poll(() => account.get('/journal')).toEqual({ items: [] });
});

test('Acceptance check 11: Offline journal', async ({
  page,
  account,
  openDevice,
}) => {
  const { id } = await putEntry(account, { title: 'Ferry', body: 'Boarded.' });
  const secondDevice = await openDevice();
  await secondDevice.goto('/app/journal');
  await editOffline(page, id, 'Boarded, and lost the signal.');
  await page.reload();
  await expect(getBodyField(page)).toHaveValue('Boarded, and lost the signal.');
  await expect(secondDevice.getByText('Boarded.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(
    secondDevice.getByText('Boarded, and lost the signal.'),
  ).toBeVisible({ timeout: 60_000 });
});

test('text that lost a conflict can be restored', async ({ page, account }) => {
  const { id, revision } = await putEntry(account, { body: 'Draft' });
  await editOffline(page, id, 'From the phone');
  await putEntry(account, {
    id,
    body: 'From the laptop',
    baseRevisions: [revision],
  });
  await page.context().setOffline(false);
  await expect(getBodyField(page)).toHaveValue('From the laptop');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(getBodyField(page)).toHaveValue('From the phone');
});

test('signing out warns of unsent edits', async ({ page, account }) => {
  const { id } = await putEntry(account);
  await editOffline(page, id, 'Unsent');
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 journal entry has unsent edits',
  );
});

test('a citation in an answer opens its entry', async ({ page, account }) => {
  const body = 'I walked to the lighthouse with Ingrid before breakfast.';
  await putEntry(account, { title: 'Morning walk', body });
  await page.goto('/app/journal');
  await page.getByRole('button', { name: 'Ask about my journal' }).click();
  await send(page, 'Who came to the lighthouse?');
  await answerPrompt(page, 'Read journal', 'Allow once');

  const answer = await finishedAnswer(page);
  await answer
    .getByRole('group', { name: 'Sources' })
    .getByRole('button', { name: /Morning walk/ })
    .click();
  await expect(getBodyField(page)).toHaveValue(body);
});

test('summarise this and save it to my journal', async ({
  page,
  account,
  server,
}) => {
  const url = `${server.standIns.webUrl}/${lighthouseRescue.path}`;
  await account.allow('summarise.page');
  await askInNewConversation(
    page,
    `Summarise this and save it to my journal: ${url}`,
  );
  await answerPrompt(page, 'Write journal', 'Allow once');

  const answer = await finishedAnswer(page);
  await answer.getByRole('button', { name: 'Open entry' }).click();
  const [entry] = (await account.get('/journal')).items;
  expect(entry.body).toContain(url);
  await expect(getBodyField(page)).toHaveValue(entry.body);
});
