import formBody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { InteractionResults, Provider } from 'oidc-provider';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { emailSchema } from '../identity';
import { CODE_DIGITS, LIFETIME, PUBLIC_ROUTE } from '../limits';
import { sendPage } from './layout';
import { deliverCode, issueCode, newestCode, tryCode } from './mailedCodes';
import { codePage, emailPage, signInPath } from './pages';

const ERRORS = {
  address: 'Enter an address such as name@example.org.',
  tooMany: `Too many codes were asked for. Try again in ${LIFETIME.mailedCode / 60} minutes.`,
  wrong: `That isn't the code. Check all ${CODE_DIGITS} digits of the newest one.`,
  expired: 'That code has expired. Send a new code.',
  exhausted: 'That was too many tries. Send a new code.',
};

const formSchema = z
  .object({ email: z.string(), code: z.string() })
  .partial()
  .catch({});

interface Visit {
  interactionId: string;
  form: z.infer<typeof formSchema>;
  reply: FastifyReply;
  /** Hands the browser back to oidc-provider. */
  finish(result: InteractionResults): Promise<FastifyReply>;
}

type Step = (context: Context, visit: Visit) => Promise<FastifyReply>;

const askForEmail: Step = async ({ db }, { interactionId, reply }) => {
  const email = (await newestCode(db, interactionId))?.email;
  return sendPage(reply, emailPage({ interactionId, email }));
};

const sendCode: Step = async (context, { interactionId, form, reply }) => {
  const refuse = (error: string, status: number): FastifyReply =>
    sendPage(
      reply,
      emailPage({ interactionId, email: form.email, error }),
      status,
    );
  const email = emailSchema.safeParse(form.email).data;
  if (!email) {
    return refuse(ERRORS.address, 400);
  }
  const code = await issueCode(context, interactionId, email);
  if (!code) {
    return refuse(ERRORS.tooMany, 429);
  }
  reply.raw.once('close', () => deliverCode(context, email, code));
  return reply.redirect(`${signInPath(interactionId)}/code`, 303);
};

const askForCode: Step = async (
  { db, codeDelivery },
  { interactionId, reply },
) => {
  const email = (await newestCode(db, interactionId))?.email;
  return email
    ? sendPage(reply, codePage({ interactionId, email }, codeDelivery?.inbox))
    : reply.redirect(signInPath(interactionId), 303);
};

const checkCode: Step = async (
  context,
  { interactionId, form, reply, finish },
) => {
  const digits = (form.code ?? '').normalize('NFKC').replace(/\D/g, '');
  const outcome = await tryCode(context, interactionId, digits);
  if (!outcome) {
    return reply.redirect(signInPath(interactionId), 303);
  }
  const { email, verdict } = outcome;
  if (verdict === 'right') {
    return finish({ login: { accountId: email, remember: false } });
  }
  const filled = { interactionId, email, error: ERRORS[verdict] };
  return sendPage(reply, codePage(filled, context.codeDelivery?.inbox), 400);
};

const cancel: Step = (_context, { finish }) =>
  finish({ error: 'access_denied' });

export async function pageRoutes(
  api: Api,
  context: Context,
  loadProvider: () => Promise<Provider>,
): Promise<void> {
  function handler(
    step: Step,
  ): (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply> {
    return async (request, reply) => {
      const provider = await loadProvider();
      // Found by a SameSite cookie, so only the browser that began a sign-in can continue it.
      const { uid, result, returnTo } = await provider.interactionDetails(
        request.raw,
        reply.raw,
      );
      if (result) {
        return reply.redirect(returnTo, 303);
      }
      return step(context, {
        interactionId: uid,
        form: formSchema.parse(request.body),
        reply,
        async finish(outcome) {
          await provider.interactionResult(request.raw, reply.raw, outcome);
          return reply.redirect(returnTo, 303);
        },
      });
    };
  }

  const path = signInPath(':id');
  const options = { config: PUBLIC_ROUTE, schema: { hide: true } };
  await api.register(formBody);
  api.get(path, options, handler(askForEmail));
  api.post(path, options, handler(sendCode));
  api.get(`${path}/code`, options, handler(askForCode));
  api.post(`${path}/code`, options, handler(checkCode));
  api.post(`${path}/cancel`, options, handler(cancel));
}
