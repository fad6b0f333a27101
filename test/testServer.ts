import { fileURLToPath } from 'node:url';
import { standInNotice } from '../dev/notice';
import { createSourceIsolation } from '../dev/sourceIsolation';
import { startStandIns } from '../dev/standIns';
import { testLoginRoute } from '../dev/testLogin';
import { createTools } from '../server/src/agents/catalogue';
import type { ServerParts } from '../server/src/context';
import { createLog } from '../server/src/log';
import { buildServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { reservePort } from './reservePort';
import { createMovableClock } from './movableClock';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';
import {
  startScriptedModel,
  type ModelScript,
  type QuirkScript,
} from './scriptedModel';

export interface TestServerOptions extends Partial<ServerParts> {
  /** Settings over the defaults. An empty value unsets one. */
  env?: Record<string, string | undefined>;
  script?: ModelScript;
  quirks?: QuirkScript;
  /** Another test server's database, to run beside it. */
  database?: ScratchDatabase;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a scratch database, with stand-ins, a scripted model and a movable clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { env, script, quirks, database: shared, ...parts } = options;
  let acting = { script, quirks };
  const clock = createMovableClock();
  const logs: string[] = [];
  const database = shared ?? (await createScratchDatabase());
  const standIns = await startStandIns(0, clock);
  const model = await startScriptedModel(
    request => acting.script?.(request),
    (request, index) =>
      typeof acting.quirks === 'function'
        ? acting.quirks(request, index)
        : acting.quirks,
  );
  const settings = readSettings(
    {
      ...standIns.env,
      DATABASE_URL: database.url,
      PORT: String(await reservePort()),
      SECRET_KEY: 'a key for tests, which guards nothing',
      MODEL_URL: model.url,
      ...env,
    },
    { codeDelivery: true },
  );
  const isolation = createSourceIsolation();

  async function start() {
    const built = await buildServer({
      settings,
      clock,
      isolation,
      log: createLog('debug', { write: line => void logs.push(line) }),
      migrationsFolder: fileURLToPath(
        new URL('../server/migrations', import.meta.url),
      ),
      codeDelivery: standIns.mailbox.delivery,
      admitsEmail: settings.ALLOWED_EMAILS[0] ? undefined : () => true,
      notice: standInNotice(settings, standIns),
      createTools,
      ...parts,
    });
    testLoginRoute(built.api, built.context);
    await built.api.listen({ port: settings.PORT, host: settings.HOST });
    return built;
  }

  let running = await start();
  return {
    url: `http://localhost:${settings.PORT}`,
    settings,
    clock,
    logs,
    database,
    standIns,
    model,
    get api() {
      return running.api;
    },
    get context() {
      return running.context;
    },
    /** Changes the model's replies from now on. With nothing, it is the stand-in again. */
    scriptModel(nextScript?: ModelScript, nextQuirks?: QuirkScript) {
      acting = { script: nextScript, quirks: nextQuirks };
    },
    /** Stops, does `meanwhile`, and starts again at the same address. */
    async restart(meanwhile?: () => unknown) {
      await running.api.close();
      await meanwhile?.();
      running = await start();
    },
    async close() {
      await running.api.close();
      await Promise.all([isolation.close(), standIns.close(), model.close()]);
      if (!shared) {
        await database.drop();
      }
    },
  };
}
