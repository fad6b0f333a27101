import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export function freshAddress() {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

export function continueButton(page: Page) {
  return page.getByRole('button', { name: 'Continue with identity provider' });
}

export async function askForCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Follows the code page's link to the mailbox, as a newcomer does. */
export async function readCode(page: Page, email: string) {
  const opened = page.waitForEvent('popup');
  await page.getByRole('link', { name: /mailbox/ }).click();
  const mailbox = await opened;
  const code = await mailbox
    .locator('section', { has: mailbox.getByText(email, { exact: true }) })
    .first()
    .getByText(/^\d+$/)
    .innerText();
  await mailbox.close();
  return code;
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Reads the newest code for `email` over HTTP, which is faster than opening the mailbox tab. */
async function fetchCode(page: Page, email: string) {
  const mailboxUrl = await page
    .getByRole('link', { name: /mailbox/ })
    .getAttribute('href');
  const html = await (await fetch(mailboxUrl!)).text();
  const mail = html
    .split('<section>')
    .find(section => section.includes(`>${email}<`));
  return /class="code">(\d+)/.exec(mail!)![1]!;
}

export async function passProvider(page: Page, email: string) {
  await askForCode(page, email);
  await enterCode(page, await fetchCode(page, email));
}

export async function expectSignedIn(page: Page) {
  await expect(
    page.getByRole('heading', { name: 'Conversations', exact: true }),
  ).toBeVisible();
}

/** Signs in through the real pages and returns the address. A new address is a fresh account. */
export async function signIn(page: Page, email = freshAddress()) {
  await page.goto('/app/');
  await continueButton(page).click();
  await passProvider(page, email);
  await expectSignedIn(page);
  return email;
}
