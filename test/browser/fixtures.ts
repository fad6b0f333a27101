import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
  type TestInfo,
} from '@playwright/test';
import { signIn as signInToApi, type ApiClient } from '../apiClient';
import type { TestServer } from '../testServer';
import { startAppServer } from './appServer';
import { freshAddress, signIn } from './signIn';
import { openWithStoredSession } from './storedSession';

export { expect };

interface WorkerFixtures {
  sharedServer: TestServer;
}

interface Fixtures {
  /** The real server, in this process. Its clock and model are put back after each test. */
  server: TestServer;
  /** Signs `page` in as a new device of `email`. */
  signInDevice(page: Page, email: string): Promise<unknown>;
  /** Signs `page` in to a fresh account, and gives that account's API as another device. */
  account: ApiClient;
  /** Signs in to the same account in a second browser. */
  openDevice(): Promise<Page>;
  /** Fails the test on a page error, a breach of the content policy or a request to another origin. */
  watch(context: BrowserContext): void;
}

let clientCount = 0;

/** Acceptance checks run with the provider's pages and the service worker. Other tests skip both by default. */
function isAcceptanceCheck({ title }: TestInfo) {
  return title.startsWith('Acceptance check');
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, provide) => {
      const server = await startAppServer();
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

  serviceWorkers: ({}, provide, testInfo) =>
    provide(isAcceptanceCheck(testInfo) ? 'allow' : 'block'),

  // Public routes are rate limited per client address, so each test has its own.
  async extraHTTPHeaders({}, provide) {
    clientCount += 1;
    await provide({ 'x-forwarded-for': `192.0.2.${clientCount % 256}` });
  },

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

  async signInDevice({ server }, provide, testInfo) {
    await provide((page, email) =>
      isAcceptanceCheck(testInfo)
        ? signIn(page, email)
        : openWithStoredSession(page, server, email),
    );
  },

  async account({ page, server, signInDevice }, provide) {
    const email = freshAddress();
    await signInDevice(page, email);
    await provide(await signInToApi(server, email));
  },

  async openDevice({ browser, account, watch, signInDevice }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await signInDevice(page, account.email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
