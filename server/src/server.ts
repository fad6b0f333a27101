import { EarlyParses } from './attachments/earlyParses';
import { createFileParser } from './attachments/fileParser';
import type { Context, ServerParts, Services } from './context';
import { createDatabase, openPool } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { openBus } from './events/bus';
import { createPeriodicTasks, jobHandlers, routes } from './features';
import type { Api } from './http/api';
import { createApi } from './http/createApi';
import { startPeriodicTasks } from './jobs/periodicTasks';
import { startQueue } from './jobs/queue';
import { createModelClient } from './model/modelClient';

export interface Server {
  api: Api;
  context: Context;
}

/** Migrates and starts the background work. The caller listens, and `api.close()` stops all. */
export async function buildServer(parts: ServerParts): Promise<Server> {
  const { settings, log } = parts;
  await migrateDatabase(settings.DATABASE_URL, parts.migrationsFolder, log);
  const pool = openPool(settings.DATABASE_URL, log);

  const services: Services = {
    ...parts,
    db: createDatabase(pool),
    bus: await openBus(settings.DATABASE_URL, log),
    model: createModelClient({
      url: settings.MODEL_URL,
      name: settings.MODEL_NAME,
      apiKey: settings.MODEL_API_KEY,
      context: settings.MODEL_CONTEXT,
      concurrency: settings.MODEL_CONCURRENCY,
    }),
  };
  const tools = parts.createTools(services);
  const context: Context = {
    ...services,
    earlyParses: new EarlyParses(
      createFileParser(services.db, services.isolation),
    ),
    tools: new Map(tools.map(tool => [tool.id, tool])),
  };

  const api = await createApi(context);
  for (const addRoutes of routes) {
    await addRoutes(api, context);
  }
  await parts.serveApp?.(api);

  const stopQueue = startQueue(context, jobHandlers);
  const stopPeriodicTasks = startPeriodicTasks(
    createPeriodicTasks(context),
    log,
  );
  api.addHook('onClose', async () => {
    await Promise.all([stopQueue(), stopPeriodicTasks()]);
    await Promise.all([context.bus.close(), pool.end()]);
  });
  return { api, context };
}
