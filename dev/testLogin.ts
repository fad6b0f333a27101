import { devicePlatformSchema, tokensSchema } from '@binnacle/protocol';
import * as z from 'zod';
import { emailIdentity, emailSchema } from '../server/src/auth/identity';
import { startSession } from '../server/src/auth/startSession';
import type { Context } from '../server/src/context';
import type { Api } from '../server/src/http/api';

const bodySchema = z.object({
  email: emailSchema,
  platform: devicePlatformSchema.default('web'),
});

/** Signs in as a new device of the account that a code mailed to `email` would open. */
export function testLoginRoute(api: Api, context: Context): void {
  api.post(
    '/dev/sign-in',
    {
      config: { public: true },
      schema: { body: bodySchema, response: { 200: tokensSchema } },
    },
    ({ body }) =>
      startSession(context, {
        identity: emailIdentity(body.email),
        platform: body.platform,
      }),
  );
}
