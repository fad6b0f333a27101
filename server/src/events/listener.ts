import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_CONFIG } from '../db/database';
import type { Log } from '../log';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 5000;

interface ListenerOptions {
  databaseUrl: string;
  channel: string;
  log: Log;
  onNotification(payload: string): void;
  onDisconnect(): void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Keeps a LISTEN connection open, and returns a function that closes it. */
export async function startListener(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  const { databaseUrl, channel, log } = options;
  let client: pg.Client;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      ...CONNECTION_CONFIG,
      connectionString: databaseUrl,
      query_timeout: PING_TIMEOUT_MS,
    });
    client.on('error', err =>
      log.warn({ err }, 'The LISTEN connection failed'),
    );
    client.on('notification', ({ payload = '' }) =>
      options.onNotification(payload),
    );
    await client.connect();
    await client.query(`listen ${channel}`);
    // A half-open connection looks idle. A ping that times out ends it.
    const pingTimer = setInterval(
      () => client.query('select 1').catch(() => {}),
      PING_INTERVAL_MS,
    );
    client.once('end', () => {
      clearInterval(pingTimer);
      options.onDisconnect();
      void reconnectClient();
    });
  }

  async function reconnectClient(): Promise<void> {
    while (!isClosed) {
      try {
        await connectClient();
        options.onReconnect();
        return;
      } catch {
        // The connection is still open if only LISTEN failed.
        void client.end();
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  await connectClient();
  return async () => {
    isClosed = true;
    await client.end();
  };
}
