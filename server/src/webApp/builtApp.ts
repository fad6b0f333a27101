import { createHash } from 'node:crypto';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';

const EMPTY_STRING_HASH = createHash('sha256').digest('base64');

const CONTENT_SECURITY_POLICY = [
  // Also covers scripts, the socket, the service worker and the manifest.
  "default-src 'self'",
  // react-native-web inserts an empty <style> element and adds rules through the CSSOM.
  `style-src 'self' 'sha256-${EMPTY_STRING_HASH}'`,
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  // modern-screenshot resolves font URLs through a same-origin <base> element.
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the Vite build in `root` under /app/, using its precompressed files. */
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
          // A path without an extension is a client-side route.
          const file = extname(path) ? path : 'index.html';
          return reply
            .header('content-security-policy', CONTENT_SECURITY_POLICY)
            .sendFile(file);
        },
      );
    });
  };
}
