import {
  deviceDataSchema,
  deviceWorkspaceSchema,
  MAX_WORKSPACE_READ_BYTES,
  workspaceReportSchema,
} from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { createUserRateLimit } from '../http/userRateLimit';
import { saveDeviceData } from './deviceRequests';
import { loadWorkspace, saveWorkspace } from './workspaces';

/** Allows for base64, which adds a third. */
const MAX_DATA_BODY_BYTES = 1.5 * MAX_WORKSPACE_READ_BYTES;
const MAX_UPLOADS_PER_MINUTE = 60;

const reportBodySchema = workspaceReportSchema.refine(
  ({ folderUri, folderPath }) => (folderUri === null) === (folderPath === null),
  'Set both folderUri and folderPath, or neither.',
);

/** Every route applies to the calling device. */
export function registerWorkspaceRoutes(api: Api, context: Context): void {
  const response = { 200: deviceWorkspaceSchema };

  api.get('/workspace', { schema: { response } }, ({ caller }) =>
    loadWorkspace(context.db, caller.userId, caller.deviceId),
  );

  api.put(
    '/workspace',
    { schema: { body: reportBodySchema, response } },
    async ({ caller: { userId, deviceId }, body }) => {
      await inUserTransaction(context, userId, scope =>
        saveWorkspace(scope, deviceId, body),
      );
      return loadWorkspace(context.db, userId, deviceId);
    },
  );

  api.put(
    '/workspace/requests/:id/data',
    {
      bodyLimit: MAX_DATA_BODY_BYTES,
      config: {
        rateLimit: createUserRateLimit(MAX_UPLOADS_PER_MINUTE, 'file reads'),
      },
      schema: { params: idParams, body: deviceDataSchema },
    },
    async ({ caller: { userId, deviceId }, params, body }, reply) => {
      await inUserTransaction(context, userId, scope =>
        saveDeviceData(scope, { promptId: params.id, deviceId }, body),
      );
      return reply.status(204).send();
    },
  );
}
