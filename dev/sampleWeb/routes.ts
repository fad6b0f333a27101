import type { FastifyInstance } from 'fastify';
import { renderHtml } from './renderHtml';
import { renderPdf } from './renderPdf';
import { ABOUT_PAGE, TOPICS } from './topics';

export interface SampleWebOptions {
  /** Where the sample web is served. */
  webUrl: string;
}

export async function sampleWeb(
  api: FastifyInstance,
  { webUrl }: SampleWebOptions,
): Promise<void> {
  api.get('/', (_request, reply) =>
    reply.redirect(`${webUrl}/${ABOUT_PAGE.path}`),
  );
  for (const page of [ABOUT_PAGE, ...TOPICS.flatMap(topic => topic.pages)]) {
    api.get(`/${page.path}`, async (_request, reply) =>
      page.path.endsWith('.pdf')
        ? reply.type('application/pdf').send(await renderPdf(page))
        : reply.type('text/html; charset=utf-8').send(renderHtml(page, webUrl)),
    );
  }
}
