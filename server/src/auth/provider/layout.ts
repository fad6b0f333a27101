import { createHash } from 'node:crypto';
import { PHONE_CALLBACK_URL } from '@binnacle/protocol';
import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';
import { STYLESHEET } from './stylesheet';

const STYLE: Html = { markup: `<style>${STYLESHEET}</style>` };

const BRAND_MARK = html`<svg viewBox="-48 -48 96 96" aria-hidden="true">
  <circle r="48" />
  <path d="M0-36 15 0 0 36-15 0Z" transform="rotate(45)" />
  <circle r="5.5" />
</svg>`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy': [
    "default-src 'none'",
    "font-src 'self'",
    "img-src 'self'",
    `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
    // Browsers apply this to the redirects after a form too, and the last opens the phone app.
    `form-action 'self' ${new URL(PHONE_CALLBACK_URL).protocol}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export function layout(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Binnacle</title>
        <link rel="icon" href="/app/favicon.svg" />
        ${STYLE}
      </head>
      <body>
        <header>${BRAND_MARK} Binnacle</header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function sendPage(
  reply: FastifyReply,
  page: Html,
  status = 200,
): FastifyReply {
  return reply.code(status).headers(PAGE_HEADERS).send(page.markup);
}
