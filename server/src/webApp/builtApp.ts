import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';

const CONTENT_POLICY = [
  "default-src 'self'",
  // react-native-web writes its style sheets while it runs.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves a Vite build under /app/, with the compressed copies that lie beside its files. */
export function serveBuiltApp(root: string): (api: Api) => Promise<void> {
  return async api => {
    await api.register(async scope => {
      await scope.register(fastifyStatic, {
        root,
        serve: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, file) {
          const isHashed = file.startsWith(join(root, 'assets'));
          reply.header(
            'cache-control',
            isHashed ? 'max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      scope.get<{ Params: { '*': string } }>(
        '/app/*',
        { config: { public: true }, schema: { hide: true } },
        ({ params: { '*': path } }, reply) => {
          // An address without an extension is one of the app's own screens.
          const file = extname(path) ? path : 'index.html';
          return reply
            .header('content-security-policy', CONTENT_POLICY)
            .sendFile(file);
        },
      );
    });
  };
}
