import { runSchema } from '@binnacle/protocol';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { findRun } from './changeRun';
import { toRun } from './snapshot';

export function runRoutes(api: Api, { db }: Context): void {
  api.get(
    '/runs/:id',
    { schema: { params: idParams, response: { 200: runSchema } } },
    async ({ caller, params }) =>
      toRun(await findRun(db, { userId: caller.userId, runId: params.id })),
  );
}
