import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { Api } from '../../server/src/http/api';

/** Serves the development worker at /app/sw.js, which otherwise only a production build has. */
export async function registerServiceWorkerRoute(api: Api): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('worker/sw.ts', import.meta.url))],
    bundle: true,
    write: false,
  });
  api.get(
    '/app/sw.js',
    { config: { public: true }, schema: { hide: true } },
    (_request, reply) =>
      reply
        .type('text/javascript')
        .header('content-security-policy', "default-src 'self'")
        .send(outputFiles[0]?.text),
  );
}
