import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { reservePort } from './reservePort';
import { createScratchDatabase } from './scratchDatabase';
import { startSmtpInbox } from './smtpInbox';

export type ProductionServer = Awaited<
  ReturnType<typeof startProductionServer>
>;

/** Runs a build's server as `npm start` does, with only these settings, and waits until it listens. */
export async function spawnServer(folder: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['server/main.js'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errors = '';
  child.stderr.on('data', text => (errors += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      line => line.includes('is running at') && resolve(),
    );
    exitCode.then(() => reject(new Error(errors)));
  });
  return {
    pid: child.pid!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** A build's server on a scratch database, mailing its codes over real SMTP to anyone @example.org. */
export async function startProductionServer(
  folder: string,
  settings: Record<string, string>,
) {
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const env = {
    PORT: String(await reservePort()),
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'binnacle@example.org',
    ALLOWED_EMAILS: '@example.org',
    ...settings,
    DATABASE_URL: database.url,
  };
  const clearUp = () => Promise.all([inbox.close(), database.drop()]);
  const server = await spawnServer(folder, env).catch(async error => {
    await clearUp();
    throw error;
  });
  return {
    ...server,
    url: `http://localhost:${env.PORT}`,
    env,
    database,
    inbox,
    async close() {
      await server.stop();
      await clearUp();
    },
  };
}
