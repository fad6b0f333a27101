import type { ErrorReply } from '@binnacle/protocol';
import type { FastifyError, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { mapServerError } from '../db/outage';
import type { Log } from '../log';
import { notFound, Problem } from '../problem';
import type { Api } from './api';

const MAX_REPORTED_ISSUES = 5;

/** Maps an error thrown while handling `request` to a user-facing Problem. */
export function mapRequestError(
  error: FastifyError,
  request: FastifyRequest,
  log: Log,
): Problem {
  const { statusCode = 500, message } = error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitKb = Math.floor(request.routeOptions.bodyLimit / 1024);
    return new Problem(
      'too_large',
      `That is too much to send at once. The limit is ${limitKb} kB.`,
      413,
    );
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_REPORTED_ISSUES).map(issue => {
      const field = issue.instancePath.slice(1).replaceAll('/', '.');
      return field ? `${field}: ${issue.message}` : issue.message;
    });
    return new Problem('invalid', issues.join('; '));
  }
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'too_large' : 'bad_request';
    return new Problem(code, message, statusCode);
  }
  return mapServerError(error, log);
}

/** Serialises every error as an ErrorReply with a user-facing message. */
export function handleErrors(api: Api, log: Log): void {
  api.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message } = mapRequestError(error, request, log);
    const body: ErrorReply = { error: { code, message } };
    return reply.status(status).send(body);
  });
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
