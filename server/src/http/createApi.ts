import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import packageJson from '../../package.json' with { type: 'json' };
import { authenticate } from '../auth/authenticate';
import type { Context } from '../context';
import { Problem } from '../problem';
import type { Api } from './api';
import { handleErrors } from './errors';

const MAX_BODY_BYTES = 256 * 1024;

/** Creates the Fastify instance with its shared plugins and hooks, without routes. */
export async function createApi(context: Context): Promise<Api> {
  const { settings, log } = context;
  const isHttps = settings.PUBLIC_URL.startsWith('https:');
  // Fastify's request log is off: URLs contain search queries and authorisation codes.
  const api = Fastify({
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUST_PROXY,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  handleErrors(api, log);

  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    strictTransportSecurity: isHttps,
  });
  await api.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new Problem('too_many', `Too many requests. Try again in ${after}.`, 429),
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Binnacle', version: packageJson.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const isPublic = input.route.config?.public;
      return { schema: isPublic ? { ...schema, security: [] } : schema, url };
    },
  });

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    if (!request.is404 && !request.routeOptions.config.public) {
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      request.caller = await authenticate(
        context,
        token ?? '',
        request.routeOptions.config,
      );
      reply.header('cache-control', 'no-store');
    }
  });
  api.addHook('onResponse', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    const ms = Math.round(reply.elapsedTime);
    log.debug({ route, status: reply.statusCode, ms }, 'Request completed');
  });
  return api;
}
