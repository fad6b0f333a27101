import type { FastifyPluginAsync } from 'fastify';
import type { CodeDelivery } from '../../server/src/auth/codeDelivery';
import { sendPage } from '../../server/src/auth/provider/layout';
import { mailboxPage, type Mail } from './mailboxPage';

export interface Mailbox {
  delivery: CodeDelivery;
  routes: FastifyPluginAsync;
}

const MAILS_KEPT = 100;

/** Stands in for a mail server: codes appear on the page at `url`, where `routes` must be mounted. */
export function createMailbox(url: string): Mailbox {
  let mails: Mail[] = [];
  return {
    delivery: {
      inbox: { label: 'Open the development mailbox', url },
      async send(to, code) {
        mails = [{ to, code, at: new Date() }, ...mails].slice(0, MAILS_KEPT);
      },
    },
    async routes(api) {
      api.get('/', (_request, reply) => sendPage(reply, mailboxPage(mails)));
    },
  };
}
