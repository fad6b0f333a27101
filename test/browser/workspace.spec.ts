import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { finishedAnswer, send } from './asking';
import { expect, test } from './fixtures';
import { expectScreen, getButton } from './locators';
import { chooseFolder, readWorkspaceFile } from './workspaceFolder';

const DELETE_QUESTION = 'Delete notes.txt from my workspace';
const READINGS = readFileSync(
  new URL('../../dev/samples/files/meter-readings.csv', import.meta.url),
  'utf8',
);

function getSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Confirm action' });
}

/** Reloads the app, so the folder handle always comes from storage. */
async function askQuestion(page: Page, question: string) {
  await page.goto('/app/conversations/thread');
  await send(page, question);
}

function confirmAction(page: Page) {
  return getButton(getSheet(page), 'Confirm').click();
}

async function expectAuditEntry(page: Page, sentence: string) {
  await page.goto('/app/settings/audit');
  await expect(page.getByText(sentence)).toBeVisible();
}

test.beforeEach(async ({ page, account }) => {
  await account.allow('device.files', 'data.forecast');
  await chooseFolder(page, {
    'notes.txt': 'Buy rope and paint',
    'readings.csv': READINGS,
  });
});

test('Acceptance check 4: Sensitive action', async ({ page }) => {
  await askQuestion(page, DELETE_QUESTION);
  await expect(getSheet(page)).toContainText('Delete file');
  await expect(getSheet(page)).toContainText('Reports/notes.txt');
  await expectAccessible(page);
  await getButton(getSheet(page), 'Reject').click();
  await finishedAnswer(page);
  expect(await readWorkspaceFile(page, 'notes.txt')).toBe('Buy rope and paint');
  await expectAuditEntry(page, 'You rejected an action by “Workspace files”');
});

test('Acceptance check 5: Outside the workspace', async ({ page }) => {
  await askQuestion(page, 'Read ../secret.txt');
  await expect(await finishedAnswer(page)).toContainText(
    'outside your workspace folder',
  );
  await expectAuditEntry(page, '“Workspace files” was refused');
});

test('lists the folder', async ({ page }) => {
  await askQuestion(page, 'List the files in my workspace');
  await confirmAction(page);
  await expect(await finishedAnswer(page)).toContainText(
    /notes\.txt.*readings\.csv/,
  );
});

test('moves a file into a new directory', async ({ page }) => {
  await askQuestion(page, 'Move notes.txt to archive/2026/');
  await confirmAction(page);
  await finishedAnswer(page);
  expect(await readWorkspaceFile(page, 'archive/2026/notes.txt')).toBe(
    'Buy rope and paint',
  );
  expect(await readWorkspaceFile(page, 'notes.txt')).toBeUndefined();
});

test('replaces a file after a warning', async ({ page }) => {
  await askQuestion(page, 'Write "Done" to notes.txt');
  await expect(getSheet(page)).toContainText('It will be replaced');
  await confirmAction(page);
  await finishedAnswer(page);
  expect(await readWorkspaceFile(page, 'notes.txt')).toBe('Done\n');
});

test('forecasts a spreadsheet that it has read', async ({ page }) => {
  await askQuestion(page, 'Read readings.csv in my workspace and forecast it');
  await confirmAction(page);
  const answer = await finishedAnswer(page);
  await expect(
    answer
      .getByRole('heading', {
        name: /Electricity use.*forecast|Forecast.*Electricity use/i,
      })
      .first(),
  ).toBeVisible();
});

test('saves a result as the CSV that the sheet showed', async ({ page }) => {
  await askQuestion(
    page,
    'Read readings.csv in my workspace and forecast it, then save it as forecast.csv',
  );
  await confirmAction(page);
  const preview = await page
    .getByRole('region', { name: 'What will be written' })
    .textContent();
  await confirmAction(page);
  await expect(await finishedAnswer(page)).toContainText('Saved forecast.csv');
  expect(preview).toContain('"Forecast');
  expect(await readWorkspaceFile(page, 'forecast.csv')).toContain(
    preview!.replace(/…$/, '').trim(),
  );
});

test('deletes a file while a second tab is open', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/app/settings/workspace');
  await expect(getButton(secondTab, 'Revoke')).toBeVisible();
  await askQuestion(page, DELETE_QUESTION);
  await confirmAction(page);
  await expect(await finishedAnswer(page)).toContainText('Deleted notes.txt');
  expect(await readWorkspaceFile(page, 'notes.txt')).toBeUndefined();
});

test('another device says where to confirm', async ({ page, openDevice }) => {
  await askQuestion(page, DELETE_QUESTION);
  await expect(getSheet(page)).toBeVisible();
  const otherDevice = await openDevice();
  await otherDevice.goto(page.url());
  await expect(otherDevice.getByText('on the device that asked')).toBeVisible();
  await expect(getSheet(otherDevice)).toBeHidden();
});

test('after Revoke, the answer links to the workspace page', async ({
  page,
}) => {
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('No folder chosen')).toBeVisible();
  await askQuestion(page, DELETE_QUESTION);
  await getButton(page, 'Open Device workspace').click();
  await expectScreen(page, 'Device workspace');
});

test('a browser without the API says so', async ({ page }) => {
  await page.addInitScript(() =>
    Reflect.deleteProperty(window, 'showDirectoryPicker'),
  );
  await askQuestion(page, DELETE_QUESTION);
  await expect(await finishedAnswer(page)).toContainText('This browser can’t');
});
