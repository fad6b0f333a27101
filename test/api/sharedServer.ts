import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServerOptions } from '../testServer';

/** Starts one server for all tests of the calling file. A test's model script ends with that test. */
export async function startSharedServer(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  afterEach(() => server.scriptModel(options.script, options.quirks));
  afterAll(() => server.close());
  return server;
}
