import type { ServiceStatus } from '@binnacle/protocol';
import { problemOf } from '../evidence/problemOf';

const NOT_CONFIGURED_CODES = ['search_unset', 'weather_not_set_up'];
const TIMEOUT_MESSAGE =
  "It didn't answer in time. It may be busy or still starting, so check again in a minute.";

/** Maps the outcome of `check` to a status. Errors other than a Problem or a timeout propagate. */
export async function runHealthCheck(
  check: (signal: AbortSignal) => Promise<void>,
  timeoutMs: number,
): Promise<ServiceStatus> {
  const signal = AbortSignal.timeout(timeoutMs);
  const startTime = performance.now();
  try {
    await check(signal);
    const latencyMs = Math.round(performance.now() - startTime);
    return { state: 'available', latencyMs };
  } catch (error) {
    if (signal.aborted) {
      return { state: 'unavailable', message: TIMEOUT_MESSAGE };
    }
    const { code, message } = problemOf(error);
    const isConfigured = !NOT_CONFIGURED_CODES.includes(code);
    return {
      state: isConfigured ? 'unavailable' : 'not_configured',
      message,
    };
  }
}
