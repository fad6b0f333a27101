import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerFrame } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from '../db/database';
import type { Log } from '../log';

const CHANNEL = 'binnacle_frames';
// NOTIFY takes under 8,000 bytes, and a dashboard can be far larger.
const PART = /.{1,7800}/g;
const RECONNECT_DELAY_MS = 500;

export interface Subscriber {
  onFrame(frame: ServerFrame): void;
  /** The link to PostgreSQL was lost and is back; frames may have been missed. */
  onGap(): void;
}

/** Carries a user's frames to every server process. */
export interface Bus {
  subscribe(userId: string, subscriber: Subscriber): () => void;
  close(): Promise<void>;
}

/** PostgreSQL delivers the parts on commit, together and in order. */
export async function publish(
  tx: Database,
  userId: string,
  frames: ServerFrame[],
): Promise<void> {
  const encoded = Buffer.from(JSON.stringify(frames)).toString('base64');
  const notes = (encoded.match(PART) ?? []).map(
    (part, index, all) => `${userId} ${all.length - index - 1} ${part}`,
  );
  await tx.execute(
    sql`select pg_notify(${CHANNEL}, note) from unnest(${sql.param(notes)}::text[]) as note`,
  );
}

export async function openBus(databaseUrl: string, log: Log): Promise<Bus> {
  const subscribers = new Map<string, Set<Subscriber>>();
  let client: pg.Client;
  let closed = false;

  async function listen(): Promise<void> {
    let encoded = '';
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', err => log.warn({ err }, 'The event link failed'));
    client.on('notification', ({ payload = '' }) => {
      const [userId = '', remaining, part] = payload.split(' ');
      encoded += part;
      if (remaining === '0') {
        deliver(userId, encoded);
        encoded = '';
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', relisten);
  }

  function deliver(userId: string, encoded: string): void {
    const audience = subscribers.get(userId);
    if (audience) {
      const json = Buffer.from(encoded, 'base64').toString();
      for (const frame of JSON.parse(json) as ServerFrame[]) {
        audience.forEach(subscriber => subscriber.onFrame(frame));
      }
    }
  }

  async function relisten(): Promise<void> {
    while (!closed) {
      try {
        await listen();
        subscribers.forEach(audience => audience.forEach(one => one.onGap()));
        return;
      } catch {
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  await listen();
  return {
    subscribe(userId, subscriber) {
      const audience = subscribers.get(userId) ?? new Set();
      subscribers.set(userId, audience.add(subscriber));
      return () => {
        if (audience.delete(subscriber) && audience.size === 0) {
          subscribers.delete(userId);
        }
      };
    },
    async close() {
      closed = true;
      await client.end();
    },
  };
}
