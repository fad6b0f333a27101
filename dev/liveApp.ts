import { readFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import type { Api } from '../server/src/http/api';

export const GALLERY_PATH = '/dev/gallery';

const PAGE = { config: { public: true }, schema: { hide: true } };

function source(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

/**
 * Serves the web app and the component gallery from source. Hot updates travel
 * through `updates`, because the API answers every WebSocket on its own port.
 */
export function serveLiveApp(updates: Server): (api: Api) => Promise<void> {
  return async api => {
    const { port } = updates.address() as AddressInfo;
    const vite = await createServer({
      configFile: source('../web/vite.config.ts'),
      logLevel: 'warn',
      server: {
        middlewareMode: true,
        ws: { server: updates, clientPort: port },
      },
    });
    api.addHook('onClose', () => vite.close());

    api.get('/app/*', PAGE, (request, reply) => {
      // Vite's pages hold inline scripts, which the API's policy forbids.
      reply.hijack().raw.removeHeader('content-security-policy');
      vite.middlewares(request.raw, reply.raw);
    });

    api.get(GALLERY_PATH, PAGE, async (_request, reply) => {
      const html = await readFile(source('gallery/index.html'), 'utf8');
      const script = `/@fs${source('gallery/main.tsx')}`;
      reply.type('text/html').raw.removeHeader('content-security-policy');
      return vite.transformIndexHtml('/', html.replace('./main.tsx', script));
    });
  };
}
