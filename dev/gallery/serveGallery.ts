import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview, type InlineConfig } from 'vite';
import { reactNativeWeb } from '../../web/bundling/reactNativeWeb';

/** Serves a production build of the gallery, for browser tests and benchmarks. */
export async function serveGallery(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  const outDir = await mkdtemp(join(tmpdir(), 'binnacle-gallery-'));
  const config: InlineConfig = {
    root: fileURLToPath(new URL('.', import.meta.url)),
    publicDir: fileURLToPath(new URL('../../web/public', import.meta.url)),
    configFile: false,
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build({ ...config, plugins: [reactNativeWeb()] });
  const server = await preview(config);
  const { port } = server.httpServer.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/`,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
