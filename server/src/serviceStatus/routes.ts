import { serviceNameSchema, serviceStatusSchema } from '@binnacle/protocol';
import * as z from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { createUserRateLimit } from '../http/userRateLimit';
import { HEALTH_CHECKS } from './healthChecks';
import { runHealthCheck } from './runHealthCheck';

/** Below the app's 20 s request timeout. */
const HEALTH_CHECK_TIMEOUT_MS = 18_000;
const MAX_CHECKS_PER_MINUTE = 60;

export function registerServiceStatusRoutes(api: Api, context: Context): void {
  api.get(
    '/services/:service/status',
    {
      config: {
        rateLimit: createUserRateLimit(MAX_CHECKS_PER_MINUTE, 'checks'),
      },
      schema: {
        params: z.object({ service: serviceNameSchema }),
        response: { 200: serviceStatusSchema },
      },
    },
    ({ caller, params }) =>
      runHealthCheck(
        signal => HEALTH_CHECKS[params.service](context, caller.userId, signal),
        HEALTH_CHECK_TIMEOUT_MS,
      ),
  );
}
