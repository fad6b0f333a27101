import {
  baseRevisionsSchema,
  idSchema,
  journalEntrySchema,
  journalVersionSchema,
  journalWriteSchema,
  pageSchema,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { counter, idParams, searchQuery } from '../http/schemas';
import { loadEntry } from './entries';
import { searchEntries } from './search';
import { discardVersion, listVersions, restoreVersion } from './versions';
import { deleteEntry, writeEntry } from './writeEntry';

const listSchema = {
  querystring: searchQuery,
  response: { 200: pageSchema(journalEntrySchema) },
};

const deleteQuery = z.object({
  baseRevisions: z
    .string()
    .transform(commaSeparated => commaSeparated.split(','))
    .pipe(baseRevisionsSchema)
    .optional(),
  versionCount: counter.optional(),
});

const versionParams = idParams.extend({ revision: idSchema });
const response = { 200: journalEntrySchema };

export function registerJournalRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get('/journal', { schema: listSchema }, ({ caller, query }) =>
    searchEntries(db, caller.userId, query.q, query.cursor),
  );

  api.get(
    '/journal/:id',
    { schema: { params: idParams, response } },
    ({ caller, params }) => loadEntry(db, caller.userId, params.id),
  );

  api.put(
    '/journal/:id',
    { schema: { params: idParams, body: journalWriteSchema, response } },
    ({ caller, params, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        writeEntry(scope, params.id, body),
      ),
  );

  api.delete(
    '/journal/:id',
    { schema: { params: idParams, querystring: deleteQuery } },
    async ({ caller, params, query }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        deleteEntry(scope, params.id, query),
      );
      return reply.status(204).send();
    },
  );

  api.get(
    '/journal/:id/versions',
    {
      schema: {
        params: idParams,
        response: { 200: pageSchema(journalVersionSchema) },
      },
    },
    async ({ caller, params }) => ({
      items: await listVersions(db, caller.userId, params.id),
    }),
  );

  api.post(
    '/journal/:id/versions/:revision/restore',
    { schema: { params: versionParams, response } },
    ({ caller, params }) =>
      inUserTransaction(context, caller.userId, scope =>
        restoreVersion(scope, params.id, params.revision),
      ),
  );

  api.delete(
    '/journal/:id/versions/:revision',
    { schema: { params: versionParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        discardVersion(scope, params.id, params.revision),
      );
      return reply.status(204).send();
    },
  );
}
