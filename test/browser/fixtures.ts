import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { serveBuiltApp } from '../../server/src/webApp/builtApp';
import { signIn as signInToApi, type ApiClient } from '../apiClient';
import { startTestServer, type TestServer } from '../testServer';
import { BUILD_FOLDER } from './buildFolder';
import { signIn } from './signIn';

export { expect };

interface WorkerFixtures {
  sharedServer: TestServer;
}

interface Fixtures {
  /** The real server, in this process. Its clock and model are put back after each test. */
  server: TestServer;
  /** Signs `page` in to a fresh account, and gives that account's API as another device. */
  account: ApiClient;
  /** Signs in to the same account in a second browser. */
  openDevice(): Promise<Page>;
  /** Fails the test on a page error, a breach of the content policy or a request to another origin. */
  watch(context: BrowserContext): void;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer({
        serveApp: serveBuiltApp(join(BUILD_FOLDER, 'web')),
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async server({ sharedServer }, provide) {
    await provide(sharedServer);
    sharedServer.scriptModel();
    sharedServer.clock.set(new Date());
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async watch({}, provide) {
    const faults: string[] = [];
    await provide(context => {
      context.on('weberror', fault =>
        faults.push(fault.error().stack || String(fault.error())),
      );
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          faults.push(message.text());
        }
      });
      context.on('request', request => {
        // Opening a source is the user's own doing; what a page then loads must be its own.
        if (request.isNavigationRequest()) {
          return;
        }
        const asker = (request.serviceWorker() ?? request.frame()).url();
        if (new URL(request.url()).origin !== URL.parse(asker)?.origin) {
          faults.push(`${asker} asked for ${request.url()}`);
        }
      });
    });
    expect(faults).toEqual([]);
  },

  async context({ context, watch }, provide) {
    watch(context);
    await provide(context);
  },

  async account({ page, server }, provide) {
    await provide(await signInToApi(server, await signIn(page)));
  },

  async openDevice({ browser, account, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await signIn(page, account.email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
