import type {
  DeviceData,
  DeviceOperation,
  DeviceResult,
} from '@binnacle/protocol';
import { boolean, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { devices } from '../auth/tables';
import { instant } from '../db/columns';
import { runs } from '../runs/tables';

export const deviceWorkspaces = pgTable('device_workspaces', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  userId: owner(),
  supported: boolean().notNull(),
  folderUri: text(),
  folderPath: text(),
  grantedAt: instant(),
});

/** A confirmed action. Any process may store its result, and the run's executor polls for it. */
export const deviceRequests = pgTable('device_requests', {
  promptId: uuid().primaryKey(),
  userId: owner(),
  runId: uuid()
    .notNull()
    .references(() => runs.id, { onDelete: 'cascade' }),
  stepId: uuid().notNull().unique('device_requests_by_step'),
  deviceId: uuid().notNull(),
  operation: text().$type<DeviceOperation>().notNull(),
  path: text().notNull(),
  destination: text(),
  confirmedAt: instant().notNull(),
  data: json().$type<DeviceData>(),
  result: json().$type<DeviceResult>(),
});

export type DeviceRequest = typeof deviceRequests.$inferSelect;
