import {
  messageSchema,
  newMessageSchema,
  pageSchema,
  sentMessageSchema,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { counter, idParams } from '../http/schemas';
import { createUserRateLimit } from '../http/userRateLimit';
import { listMessages } from './messages';
import { sendMessage } from './sendMessage';

const MAX_MESSAGES_PER_MINUTE = 1200;

const pageQuery = z.object({
  cursor: counter.optional(),
  limit: counter.min(1).max(200).default(30),
});

export function registerMessageRoutes(api: Api, context: Context): void {
  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageSchema(messageSchema) },
      },
    },
    ({ caller, params, query }) =>
      listMessages(context.db, caller.userId, params.id, query),
  );

  api.post(
    '/conversations/:id/messages',
    {
      config: {
        rateLimit: createUserRateLimit(MAX_MESSAGES_PER_MINUTE, 'messages'),
      },
      schema: {
        params: idParams,
        body: newMessageSchema,
        response: { 200: sentMessageSchema },
      },
    },
    ({ caller: { userId, deviceId }, params, body }) =>
      inUserTransaction(context, userId, scope =>
        sendMessage(scope, { ...body, conversationId: params.id, deviceId }),
      ),
  );
}
