import type { Page } from '@playwright/test';
import {
  runWithoutAuditTriggers,
  tamperWithEntry,
} from '../../dev/audit/tampering';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';

async function openAuditLog(page: Page) {
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Audit log' }).click();
}

async function expectVerificationResult(page: Page, expectedText: string) {
  await page.getByRole('button', { name: 'Verify chain' }).click();
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
}

function getEntryRows(page: Page) {
  return page.getByRole('button', { name: /Entry \d+ ·/ });
}

test.beforeEach(async ({ account }) => {
  await account.decide('weather.lookup', 'allowed');
  await account.decide('research.web', 'denied');
});

test('Acceptance check 8: Tamper detection', async ({
  page,
  account,
  server,
}) => {
  await openAuditLog(page);
  await expectVerificationResult(page, 'Intact');
  await tamperWithEntry(server.database.url, account.email, 3);
  await expectVerificationResult(page, 'Broken at entry 3');
  await expectAccessible(page);
});

test("the device's checkpoint detects a truncated log", async ({
  page,
  account,
  server,
}) => {
  await openAuditLog(page);
  await expectVerificationResult(page, 'Intact');
  await runWithoutAuditTriggers(
    server.database.url,
    'delete from audit_entries where user_id = $1 and seq > 2',
    [account.userId],
  );
  await page.reload();
  await expectVerificationResult(page, 'Broken at entry 3');
});

test('an entry opens to the text that left the server', async ({
  page,
  account,
}) => {
  await account.answer('What is the weather in Oslo?');
  await openAuditLog(page);
  await page.getByText('The assistant used “Weather lookup”').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Sent from your server\s*Oslo/,
  );
});

for (const [filterName, option] of [
  ['Agent', 'Research'],
  ['Tool', 'Web research'],
  ['Outcome', 'Denied'],
]) {
  test(`the ${filterName} filter narrows the list`, async ({ page }) => {
    await openAuditLog(page);
    await page.getByRole('button', { name: `${filterName}: All` }).click();
    await page.getByRole('radio', { name: option }).click();
    await expect(getEntryRows(page)).toHaveText([
      /You set “Web research” to Denied/,
    ]);
  });
}

test('the date filter excludes entries outside its range', async ({ page }) => {
  await openAuditLog(page);
  await page.getByRole('button', { name: 'Dates: All' }).click();
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('No entries match')).toBeVisible();
});

test('scrolling loads older pages', async ({ page, account }) => {
  await account.allow(...Array(60).fill('weather.lookup'));
  await openAuditLog(page);
  await expect(async () => {
    await getEntryRows(page).last().scrollIntoViewIfNeeded();
    expect(await page.getByText('Entry 1 ·').count()).toBe(1);
  }).toPass();
});
