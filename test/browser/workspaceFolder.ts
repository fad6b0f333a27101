import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** Chooses the origin-private directory "Reports", after writing `files` to it. */
export async function chooseFolder(
  page: Page,
  files: Record<string, string> = {},
) {
  await page.goto('/app/settings/workspace');
  await page.evaluate(async contents => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('Reports', {
      create: true,
    });
    for (const [name, text] of Object.entries(contents)) {
      const handle = await directory.getFileHandle(name, { create: true });
      await new Blob([text]).stream().pipeTo(await handle.createWritable());
    }
    // Playwright cannot operate the system's folder picker.
    Object.assign(window, { showDirectoryPicker: async () => directory });
  }, files);
  await getButton(page, 'Choose folder').click();
  await expect(getButton(page, 'Revoke')).toBeEnabled();
}

/** Undefined if no file exists at `path`. */
export function readWorkspaceFile(page: Page, path: string) {
  return page.evaluate(async segments => {
    let directory = await navigator.storage.getDirectory();
    for (const name of ['Reports', ...segments.slice(0, -1)]) {
      directory = await directory.getDirectoryHandle(name);
    }
    const handle = await directory
      .getFileHandle(segments.at(-1)!)
      .catch(() => undefined);
    return (await handle?.getFile())?.text();
  }, path.split('/'));
}
