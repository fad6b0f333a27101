import {
  attachmentDetailSchema,
  attachmentExcerptSchema,
  attachmentSchema,
  type AttachmentDetail,
} from '@binnacle/protocol';
import multipart from '@fastify/multipart';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { SourcePart } from '../evidence/source';
import { withTemporaryPath } from '../formats/temporaryPath';
import type { Api } from '../http/api';
import { counter, idParams } from '../http/schemas';
import { createUserRateLimit } from '../http/userRateLimit';
import { Problem } from '../problem';
import { createAttachmentReader } from './attachmentReader';
import {
  deleteUnsentAttachments,
  loadAttachment,
  reprocessAttachments,
  toAttachment,
} from './attachments';
import { extractExcerpt, joinParts } from './excerpt';
import { receiveUpload } from './receiveUpload';
import { storeUpload } from './storeUpload';
import { attachments, type AttachmentRecord } from './tables';

const UPLOADS_PER_MINUTE = 300;
const MAX_EXTRACTED_TEXT_LENGTH = 1_000_000;

const detailQuery = z.object({ includeText: z.stringbool().default(true) });
const excerptQuery = z.object({
  page: counter.optional(),
  quote: z.string().max(500).optional(),
});

async function loadParts(
  db: Database,
  attachment: AttachmentRecord,
): Promise<SourcePart[]> {
  return attachment.state === 'ready'
    ? (await createAttachmentReader(db).loadSource(attachment)).parts
    : [];
}

async function loadDetail(
  db: Database,
  attachment: AttachmentRecord,
  includeText: boolean,
): Promise<AttachmentDetail> {
  const members = await db
    .select()
    .from(attachments)
    .where(eq(attachments.archiveId, attachment.id))
    .orderBy(attachments.fileName);
  const text = includeText ? joinParts(await loadParts(db, attachment)) : '';
  return {
    ...toAttachment(attachment),
    tables: attachment.tables,
    extractedText: text.slice(0, MAX_EXTRACTED_TEXT_LENGTH) || undefined,
    members: members.map(toAttachment),
  };
}

async function removeUpload(scope: UserTransaction, id: string): Promise<void> {
  const { fileName } = await loadAttachment(scope.tx, scope.userId, id);
  const deleted = await deleteUnsentAttachments(scope, eq(attachments.id, id));
  if (deleted.length === 0) {
    throw new Problem(
      'already_sent',
      'This file has been sent. Delete its conversation to remove it.',
      409,
    );
  }
  await appendAudit(scope, {
    actor: 'user',
    action: 'attachment.delete',
    outcome: 'confirmed',
    detail: { attachmentId: id },
    personal: { fileName },
  });
}

export async function registerAttachmentRoutes(
  api: Api,
  context: Context,
): Promise<void> {
  const { db } = context;
  await api.register(multipart);

  api.post(
    '/attachments',
    {
      config: { rateLimit: createUserRateLimit(UPLOADS_PER_MINUTE, 'uploads') },
      schema: {
        consumes: ['multipart/form-data'],
        response: { 200: attachmentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = request.caller;
      context.isolation.warm('readFile', 'long');
      await withTemporaryPath(async path => {
        const upload = await receiveUpload(request, path);
        const parsing = context.earlyParses.parseUpload(userId, upload);
        void reply.send(
          toAttachment(await storeUpload(context, userId, upload)),
        );
        await parsing;
      });
      return reply;
    },
  );

  api.get(
    '/attachments/:id',
    {
      schema: {
        params: idParams,
        querystring: detailQuery,
        response: { 200: attachmentDetailSchema },
      },
    },
    async ({ caller, params, query }) => {
      const attachment = await loadAttachment(db, caller.userId, params.id);
      return loadDetail(db, attachment, query.includeText);
    },
  );

  // POST, because a quote in the URL would reach proxy logs.
  api.post(
    '/attachments/:id/excerpt',
    {
      schema: {
        params: idParams,
        body: excerptQuery,
        response: { 200: attachmentExcerptSchema },
      },
    },
    async ({ caller, params, body }) => {
      const attachment = await loadAttachment(db, caller.userId, params.id);
      return extractExcerpt(await loadParts(db, attachment), body);
    },
  );

  api.post(
    '/attachments/:id/retry',
    { schema: { params: idParams, response: { 200: attachmentSchema } } },
    ({ caller: { userId }, params: { id } }) =>
      inUserTransaction(context, userId, async scope => {
        await reprocessAttachments(
          scope,
          and(eq(attachments.id, id), eq(attachments.state, 'failed')),
        );
        return toAttachment(await loadAttachment(scope.tx, userId, id));
      }),
  );

  api.delete(
    '/attachments/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        removeUpload(scope, params.id),
      );
      return reply.status(204).send();
    },
  );
}
