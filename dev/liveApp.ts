import { readFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import type { Api } from '../server/src/http/api';
import { registerServiceWorkerRoute } from './serviceWorker/route';

export const GALLERY_PATH = '/dev/gallery';

const PAGE = { config: { public: true }, schema: { hide: true } };

function source(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

/**
 * Serves the web app and the component gallery from source. The HMR socket uses
 * `hmrServer`, because the API handles every WebSocket upgrade on its own port.
 */
export function serveLiveApp(hmrServer: Server): (api: Api) => Promise<void> {
  return async api => {
    const { port } = hmrServer.address() as AddressInfo;
    const vite = await createServer({
      configFile: source('../web/vite.config.ts'),
      logLevel: 'warn',
      server: {
        middlewareMode: true,
        ws: { server: hmrServer, clientPort: port },
      },
    });
    api.addHook('onClose', () => vite.close());
    console.log('Preparing the web app. The first start takes longest.');
    // Waits for dependency pre-bundling. On a cold cache it blocks the event
    // loop for long enough to time out an open database transaction.
    await vite.warmupRequest('react');

    await registerServiceWorkerRoute(api);
    api.get('/app/*', PAGE, (request, reply) => {
      // Vite injects inline scripts, which the API's content security policy forbids.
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
