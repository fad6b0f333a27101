import { join } from 'node:path';
import { serveBuiltApp } from '../../server/src/webApp/builtApp';
import { startTestServer, type TestServerOptions } from '../testServer';
import { BUILD_FOLDER } from './buildFolder';

/** Starts a test server that also serves the production web build. */
export function startAppServer(options: TestServerOptions = {}) {
  return startTestServer({
    serveApp: serveBuiltApp(join(BUILD_FOLDER, 'web')),
    ...options,
  });
}
