import type { Page } from '@playwright/test';
import { getSamplePath } from '../sampleFiles';
import { answerPrompt, finishedAnswer, openNewConversation } from './asking';
import { attachFiles, getFileChip } from './attaching';
import { expect, test } from './fixtures';

const FILE_NAME = 'safety-briefing.srt';

function pressApprovalButton(page: Page, name: string) {
  return page
    .getByRole('dialog', { name: 'Approve this handler?' })
    .getByRole('button', { name })
    .click();
}

test.beforeEach(async ({ page, account }) => {
  await account.allow('files.read');
  await openNewConversation(page);
  await attachFiles(page, getSamplePath(FILE_NAME));
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Where are the life jackets?');
  await page.getByRole('button', { name: 'Build handler?' }).click();
  await answerPrompt(page, 'Format Extension', 'Allow once');
});

test('a proposal shows the extracted text and the code', async ({ page }) => {
  await pressApprovalButton(page, 'Read the code');
  await expect(
    page.getByText('Welcome aboard the Gullwick ferry'),
  ).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Handler code' }),
  ).toContainText('function read(file)');
});

test('approval resumes the waiting question', async ({ page }) => {
  await pressApprovalButton(page, 'Approve');
  await expect(await finishedAnswer(page)).toContainText('under the benches');
  await expect(getFileChip(page, FILE_NAME)).toContainText('Ready');
});

test('a handler can be removed in Settings', async ({ page }) => {
  await pressApprovalButton(page, 'Approve');
  await finishedAnswer(page);
  await page.goto('/app/settings/format-handlers');
  await page.getByRole('button', { name: /\.srt files.*Active/ }).click();
  await page.getByRole('button', { name: 'Remove handler' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No format handlers yet')).toBeVisible();
});
