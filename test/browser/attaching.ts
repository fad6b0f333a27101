import type { FileChooser, Page } from '@playwright/test';

export async function attachFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach files' }).click();
  await (await chooser).setFiles(files);
}

export function createFilePayload(name: string, content: string | Buffer) {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
}

export function getFileChip(page: Page, fileName: string) {
  return page.getByRole('group', {
    name: `Attachment ${fileName}`,
    exact: true,
  });
}
