import type { Notice } from '@binnacle/protocol';
import type { Tool } from './agents/tool';
import type { EarlyParses } from './attachments/earlyParses';
import type { CodeDelivery } from './auth/codeDelivery';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Bus } from './events/bus';
import type { Api } from './http/api';
import type { Isolation } from './isolation/isolation';
import type { Log } from './log';
import type { ModelClient } from './model/model';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface ServerParts {
  settings: Settings;
  log: Log;
  clock: Clock;
  isolation: Isolation;
  migrationsFolder: string;
  /** Needed by the built-in identity provider. */
  codeDelivery?: CodeDelivery;
  /** Who may sign in by mailed code. Without it, ALLOWED_EMAILS decides. */
  admitsEmail?: (email: string) => boolean;
  notice?: Notice;
  /** Serves the web app under /app/. */
  serveApp?: (api: Api) => Promise<void>;
  createTools: (services: Services) => Tool[];
}

export interface Services extends ServerParts {
  db: Database;
  bus: Bus;
  model: ModelClient;
}

/** Built once, and handed to every route, job and periodic task. */
export interface Context extends Services {
  tools: ReadonlyMap<string, Tool>;
  earlyParses: EarlyParses;
}
