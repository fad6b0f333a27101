import {
  newTaskSchema,
  pageSchema,
  scheduledTaskSchema,
  taskChangeSchema,
  taskPlanSchema,
} from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { createUserRateLimit } from '../http/userRateLimit';
import { previewPlan } from './previewPlan';
import { listTasks, loadTaskRecord, serializeTask } from './taskRecords';
import { createTask, deleteTask, updateTask } from './tasks';

const MAX_PLANS_PER_MINUTE = 30;

export function registerTaskRoutes(api: Api, context: Context): void {
  const response = { 200: scheduledTaskSchema };

  api.get(
    '/tasks',
    { schema: { response: { 200: pageSchema(scheduledTaskSchema) } } },
    async ({ caller }) => ({
      items: await listTasks(context.db, caller.userId),
    }),
  );

  api.post(
    '/tasks',
    { schema: { body: newTaskSchema, response } },
    ({ caller, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        createTask(scope, body).then(serializeTask),
      ),
  );

  api.patch(
    '/tasks/:id',
    { schema: { params: idParams, body: taskChangeSchema, response } },
    ({ caller, params, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        updateTask(scope, params.id, body).then(serializeTask),
      ),
  );

  api.get(
    '/tasks/:id/plan',
    {
      schema: { params: idParams, response: { 200: taskPlanSchema } },
      config: {
        rateLimit: createUserRateLimit(MAX_PLANS_PER_MINUTE, 'checks'),
      },
    },
    async ({ caller, params, signal }) => {
      const task = await loadTaskRecord(context.db, caller.userId, params.id);
      return previewPlan(context, task, signal);
    },
  );

  api.delete(
    '/tasks/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        deleteTask(scope, params.id),
      );
      return reply.status(204).send();
    },
  );
}
