import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Vault } from '../../src/stores/sessionVault';
import { signIn as signInToApi } from '../apiClient';
import type { TestServer } from '../testServer';
import { expectSignedIn } from './signIn';

/** The app's own token storage, bundled as a script that defines `storage.vault`. */
const [vaultScript] = buildSync({
  stdin: {
    contents: `
      import { createVault } from './src/stores/sessionVault';
      import { webSecrets } from './web/platform/secrets';
      export const vault = createVault(webSecrets);
    `,
    resolveDir: fileURLToPath(new URL('../..', import.meta.url)),
  },
  bundle: true,
  globalName: 'storage',
  write: false,
}).outputFiles;

/** Opens the app with a session from the test login, skipping the provider's pages. */
export async function openWithStoredSession(
  page: Page,
  server: TestServer,
  email: string,
) {
  const device = await signInToApi(server, email);
  const { userId, deviceId, refreshToken } = device.tokens();

  // Any document of the app's origin has access to its IndexedDB.
  await page.goto('/health');
  const vaultHandle = await page.evaluateHandle<Vault>(
    `${vaultScript.text}; storage.vault`,
  );
  await vaultHandle.evaluate((vault, session) => vault.session.write(session), {
    userId,
    deviceId,
    refreshToken,
  });

  await Promise.all([page.waitForResponse(/\/sync\b/), page.goto('/app/')]);
  await expectSignedIn(page);
}
