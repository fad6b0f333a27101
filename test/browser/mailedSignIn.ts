import type { Page } from '@playwright/test';
import type { ProductionServer } from '../productionServer';
import { askForCode, continueButton, enterCode, freshAddress } from './signIn';

/** Signs in to a production server, with the code that it sent over SMTP. */
export async function signInByMail(
  page: Page,
  { url, inbox }: ProductionServer,
  email = freshAddress(),
) {
  await page.goto(url);
  await continueButton(page).click();
  await askForCode(page, email);
  const { code } = await inbox.takeMail();
  await enterCode(page, code);
  await page
    .getByRole('heading', { name: 'Conversations', exact: true })
    .waitFor();
}
