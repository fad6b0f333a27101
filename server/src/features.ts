import { registerDeviceRoutes } from './account/deviceRoutes';
import { createPurgeTask } from './account/purge';
import { registerAccountRoutes } from './account/routes';
import { processAttachment } from './attachments/processAttachment';
import { registerAttachmentRoutes } from './attachments/routes';
import { createUploadCleanup } from './attachments/uploadCleanup';
import { registerAuditRoutes } from './audit/routes';
import { createAuthCleanupTasks } from './auth/cleanup';
import { registerAuthRoutes } from './auth/routes';
import type { Context } from './context';
import { registerMessageRoutes } from './conversations/messageRoutes';
import { conversationRoutes } from './conversations/routes';
import { socketRoute } from './events/socket';
import { registerFormatHandlerRoutes } from './formatHandlers/routes';
import { createTemporaryFileCleanup } from './formats/temporaryPath';
import type { Api } from './http/api';
import { registerPublicRoutes } from './http/publicRoutes';
import type { PeriodicTask } from './jobs/periodicTasks';
import type { JobHandlers } from './jobs/workerPool';
import { registerJournalRoutes } from './journal/routes';
import { registerMemoryRoutes } from './memory/routes';
import { permissionRoutes } from './permissions/routes';
import { advanceRun } from './runs/advanceRun';
import { createPromptExpiryTask } from './runs/promptExpiry';
import { runRoutes } from './runs/routes';
import { registerTaskRoutes } from './schedules/routes';
import { createScheduler } from './schedules/scheduler';
import { registerServiceStatusRoutes } from './serviceStatus/routes';
import { registerSyncRoutes } from './sync/routes';
import { createDeviceRequestCleanup } from './workspace/deviceRequests';
import { registerWorkspaceRoutes } from './workspace/routes';

type Routes = (api: Api, context: Context) => void | Promise<void>;

export const routes: Routes[] = [
  socketRoute,
  registerPublicRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerDeviceRoutes,
  registerAttachmentRoutes,
  registerAuditRoutes,
  conversationRoutes,
  registerMessageRoutes,
  registerFormatHandlerRoutes,
  registerJournalRoutes,
  registerMemoryRoutes,
  permissionRoutes,
  runRoutes,
  registerServiceStatusRoutes,
  registerSyncRoutes,
  registerTaskRoutes,
  registerWorkspaceRoutes,
];

export const jobHandlers: JobHandlers = { advanceRun, processAttachment };

export function createPeriodicTasks(context: Context): PeriodicTask[] {
  return [
    createPromptExpiryTask(context),
    createDeviceRequestCleanup(context),
    createPurgeTask(context),
    createScheduler(context),
    createTemporaryFileCleanup(),
    createUploadCleanup(context),
    ...createAuthCleanupTasks(context),
  ];
}
