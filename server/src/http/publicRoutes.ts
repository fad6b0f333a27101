import { noticeReplySchema } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Api } from './api';

export function registerPublicRoutes(api: Api, { db, notice }: Context): void {
  const config = { public: true };

  for (const path of ['/', '/app']) {
    api.get(path, { config, schema: { hide: true } }, (_request, reply) =>
      reply.redirect('/app/'),
    );
  }

  api.get('/health', { config }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  api.get('/openapi.json', { config }, () => api.swagger());

  api.get(
    '/notice',
    { config, schema: { response: { 200: noticeReplySchema } } },
    () => ({ notice }),
  );
}
