import type { ErrorReply } from '@binnacle/protocol';
import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Log } from '../log';
import { asProblem, notFound, Problem } from '../problem';
import type { Api } from './api';

const MAX_FAULTS_NAMED = 5;

export function explain(error: FastifyError, log: Log): Problem {
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.slice(0, MAX_FAULTS_NAMED).map(fault => {
      const field = fault.instancePath.slice(1).replaceAll('/', '.');
      return field ? `${field}: ${fault.message}` : fault.message;
    });
    return new Problem('invalid', faults.join('; '));
  }
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'too_large' : 'bad_request';
    return new Problem(code, message, statusCode);
  }
  return asProblem(error, log);
}

/** Gives every failure the one shape, with a message fit to show. */
export function handleErrors(api: Api, log: Log): void {
  api.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { status, code, message } = explain(error, log);
    const body: ErrorReply = { error: { code, message } };
    return reply.status(status).send(body);
  });
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
