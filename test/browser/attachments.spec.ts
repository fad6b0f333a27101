import type { Page } from '@playwright/test';
import { MOORING_AGREEMENT } from '../../dev/samples/mooringAgreement';
import { renderPdf } from '../../dev/sampleWeb/renderPdf';
import { finishedAnswer, openNewConversation, send } from './asking';
import { attachFiles, createFilePayload, getFileChip } from './attaching';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page, account }) => {
  await account.allow('files.read');
  await openNewConversation(page);
});

function createDataTransfer(page: Page) {
  return page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Buy more rope.'], 'notes.txt'));
    return transfer;
  });
}

test('Acceptance check 6: Attachment too large', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await attachFiles(
    page,
    createFilePayload('survey.pdf', Buffer.alloc(30 * 2 ** 20)),
  );
  await expect(
    page.getByText(
      'survey.pdf (30 MB) is too large. Each file can be up to 25 MB.',
    ),
  ).toBeVisible();
  expect(requestUrls.filter(url => url.endsWith('/attachments'))).toEqual([]);
});

test('a dropped file is attached', async ({ page }) => {
  await page.dispatchEvent('body', 'drop', {
    dataTransfer: await createDataTransfer(page),
  });
  await expect(getFileChip(page, 'notes.txt')).toContainText('Ready');
});

test('a pasted file is attached', async ({ page }) => {
  await page
    .getByRole('textbox', { name: 'Message' })
    .evaluate(
      (field, clipboardData) =>
        field.dispatchEvent(
          new ClipboardEvent('paste', { clipboardData, bubbles: true }),
        ),
      await createDataTransfer(page),
    );
  await expect(getFileChip(page, 'notes.txt')).toContainText('Ready');
});

test('Retry repeats an upload after a network error', async ({
  page,
  context,
}) => {
  await context.route('**/attachments', route => route.abort(), { times: 1 });
  await attachFiles(page, createFilePayload('notes.txt', 'Buy more rope.'));
  const chip = getFileChip(page, 'notes.txt');
  await expect(chip).toContainText("Failed · Can't reach your server");
  await chip.getByRole('button', { name: 'Retry' }).click();
  await expect(chip).toContainText('Ready');
});

test('a file citation opens its page with the sentence highlighted', async ({
  page,
}) => {
  await attachFiles(
    page,
    createFilePayload('mooring.pdf', await renderPdf(MOORING_AGREEMENT)),
  );
  await send(page, 'How much is the deposit?');
  const answer = await finishedAnswer(page);
  await answer.getByRole('button', { name: /mooring\.pdf.*page 2/ }).click();
  await expect(page.getByRole('heading', { name: 'Page 2' })).toBeVisible();
  await expect(
    page
      .getByText(/^The deposit is £400.*leaving\.$/)
      .filter({ visible: true }),
  ).toHaveCSS('font-weight', '600');
});
