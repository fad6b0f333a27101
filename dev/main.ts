import { fileURLToPath } from 'node:url';
import { createTools } from '../server/src/agents/catalogue';
import { createSmtpDelivery } from '../server/src/auth/smtpDelivery';
import { systemClock } from '../server/src/clock';
import { createLog } from '../server/src/log';
import { buildServer, type Server } from '../server/src/server';
import { loadEnvironment } from '../server/src/startup/environment';
import { launch } from '../server/src/startup/launch';
import { createDatabaseIfMissing } from './database';
import { GALLERY_PATH, serveLiveApp } from './liveApp';
import { standInNotice } from './notice';
import { readDevSettings } from './settings';
import { createSourceIsolation } from './sourceIsolation';
import { startStandIns } from './standIns';
import { testLoginRoute } from './testLogin';

async function buildDevServer(): Promise<Server> {
  const settings = readDevSettings(loadEnvironment());
  const { SMTP_URL: url, MAIL_FROM: from } = settings;
  const standIns = await startStandIns(settings.PORT + 1);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const server = await buildServer({
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    isolation: createSourceIsolation(),
    migrationsFolder: fileURLToPath(
      new URL('../server/migrations', import.meta.url),
    ),
    codeDelivery:
      url && from
        ? createSmtpDelivery({ url, from })
        : standIns.mailbox.delivery,
    admitsEmail: settings.ALLOWED_EMAILS.length > 0 ? undefined : () => true,
    notice: standInNotice(settings, standIns),
    serveApp: serveLiveApp(standIns.server),
    createTools,
  });
  testLoginRoute(server.api, server.context);
  return server;
}

const { settings, notice } = (await launch(buildDevServer)).context;
console.log(`\nBinnacle is running at ${settings.PUBLIC_URL}\n`);
console.log(notice ? `${notice.text}\n` : 'Nothing is standing in.\n');
for (const { label, url } of notice?.links ?? []) {
  console.log(`  ${label}: ${url}`);
}
console.log(
  `  See the component gallery: ${settings.PUBLIC_URL}${GALLERY_PATH}\n`,
);
