import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { serveBuiltApp } from '../../server/src/webApp/builtApp';
import { startTestServer } from '../testServer';
import { BUILD_FOLDER } from './buildFolder';
import { waitForServiceWorker } from './serviceWorker';
import { signIn } from './signIn';

/** Serves a private copy of the web build, which the test can modify. */
const test = base.extend<{ webDirectory: string }>({
  async webDirectory({}, provide, testInfo) {
    const directory = testInfo.outputPath('web');
    await cp(join(BUILD_FOLDER, 'web'), directory, { recursive: true });
    await provide(directory);
  },
  async baseURL({ webDirectory }, provide) {
    const server = await startTestServer({
      serveApp: serveBuiltApp(webDirectory),
    });
    await provide(server.url);
    await server.close();
  },
});

function computeRevision(content: string) {
  return createHash('md5').update(content).digest('hex');
}

/** Marks index.html, and updates its revision in the precache manifest as a new build would. */
async function publishRelease(webDirectory: string) {
  const indexPath = join(webDirectory, 'index.html');
  const oldHtml = await readFile(indexPath, 'utf8');
  const newHtml = oldHtml.replace('<body', '<body data-release="2"');
  await writeFile(indexPath, newHtml);
  await Promise.all([rm(`${indexPath}.br`), rm(`${indexPath}.gz`)]);

  const workerPath = join(webDirectory, 'sw.js');
  const worker = await readFile(workerPath, 'utf8');
  await writeFile(
    workerPath,
    worker.replace(computeRevision(oldHtml), computeRevision(newHtml)),
  );
}

test('a new release loads only after the user accepts the update', async ({
  page,
  webDirectory,
}) => {
  await signIn(page);
  await waitForServiceWorker(page);
  await publishRelease(webDirectory);
  await page.reload();

  const banner = page.getByRole('alert', { name: 'Update available' });
  await banner.waitFor();
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  await banner.getByRole('button', { name: 'Update' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
});
