import type { DeviceWorkspace, WorkspaceReport } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { wakeRuns } from '../runs/wakeRuns';
import { deviceWorkspaces } from './tables';

const selectWorkspace = prepareQuery(
  (db, { deviceId }: Placeholders<{ deviceId: string }>) =>
    db
      .select()
      .from(deviceWorkspaces)
      .where(eq(deviceWorkspaces.deviceId, deviceId)),
);

/** A device that has reported nothing has no folder. */
export async function loadWorkspace(
  db: Database,
  userId: string,
  deviceId: string,
): Promise<DeviceWorkspace> {
  const [record] = await selectWorkspace(db, { deviceId });
  return {
    userId,
    deviceId,
    supported: record?.supported ?? true,
    folderUri: record?.folderUri ?? null,
    folderPath: record?.folderPath ?? null,
    grantedAt: record?.grantedAt?.toISOString() ?? null,
  };
}

/** Idempotent, because a device repeats its `report` on every connection. */
export async function saveWorkspace(
  scope: UserTransaction,
  deviceId: string,
  report: WorkspaceReport,
): Promise<void> {
  const { tx, userId, now } = scope;
  const previous = await loadWorkspace(tx, userId, deviceId);
  const hasFolderChanged =
    report.folderUri !== previous.folderUri ||
    report.folderPath !== previous.folderPath;
  if (!hasFolderChanged && report.supported === previous.supported) {
    return;
  }
  const isGranted = report.folderUri !== null;
  const fields = { ...report, grantedAt: isGranted ? now : null };
  await tx
    .insert(deviceWorkspaces)
    .values({ ...fields, userId, deviceId })
    .onConflictDoUpdate({ target: deviceWorkspaces.deviceId, set: fields });
  if (hasFolderChanged) {
    await appendAudit(scope, {
      actor: 'user',
      action: isGranted ? 'workspace.grant' : 'workspace.revoke',
      outcome: 'confirmed',
      detail: { deviceId },
      personal: { folder: report.folderPath ?? previous.folderPath },
    });
    // The gate re-evaluates steps that await a confirmation for the previous folder.
    await wakeRuns(scope);
  }
}
