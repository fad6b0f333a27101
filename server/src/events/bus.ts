import type { ServerFrame } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { Log } from '../log';
import { startListener } from './listener';

const CHANNEL = 'binnacle_frames';
// NOTIFY takes under 8,000 bytes, and a dashboard can be far larger.
const PART = /.{1,7800}/g;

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

const sendNotifications = prepareQuery(
  (db, { payloads }: Placeholders<{ payloads: string[] }>) =>
    db
      .select({ result: sql`pg_notify(${CHANNEL}, payload)` })
      .from(sql`unnest(${payloads}::text[]) as payload`),
);

/** PostgreSQL delivers the parts on commit, together and in order. */
export async function publishFrames(
  tx: Database,
  userId: string,
  frames: ServerFrame[],
): Promise<void> {
  const encoded = Buffer.from(JSON.stringify(frames)).toString('base64');
  const payloads = (encoded.match(PART) ?? []).map(
    (part, index, all) => `${userId} ${all.length - index - 1} ${part}`,
  );
  await sendNotifications(tx, { payloads });
}

export async function openBus(databaseUrl: string, log: Log): Promise<Bus> {
  const subscribers = new Map<string, Set<Subscriber>>();
  let encodedFrames = '';

  function deliverFrames(userId: string): void {
    const userSubscribers = subscribers.get(userId);
    if (userSubscribers) {
      const json = Buffer.from(encodedFrames, 'base64').toString();
      for (const frame of JSON.parse(json) as ServerFrame[]) {
        userSubscribers.forEach(subscriber => subscriber.onFrame(frame));
      }
    }
  }

  const stopListener = await startListener({
    databaseUrl,
    channel: CHANNEL,
    log,
    onNotification(payload) {
      const [userId = '', remainingCount, part] = payload.split(' ');
      encodedFrames += part;
      if (remainingCount === '0') {
        deliverFrames(userId);
        encodedFrames = '';
      }
    },
    onDisconnect() {
      encodedFrames = '';
    },
    onReconnect() {
      for (const userSubscribers of subscribers.values()) {
        userSubscribers.forEach(subscriber => subscriber.onGap());
      }
    },
  });

  return {
    subscribe(userId, subscriber) {
      const userSubscribers = subscribers.get(userId) ?? new Set();
      subscribers.set(userId, userSubscribers.add(subscriber));
      return () => {
        if (userSubscribers.delete(subscriber) && userSubscribers.size === 0) {
          subscribers.delete(userId);
        }
      };
    },
    close: stopListener,
  };
}
