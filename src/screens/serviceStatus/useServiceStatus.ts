import {
  serviceStatusSchema,
  type ServiceName,
  type ServiceStatus,
} from '@binnacle/protocol';
import { useEffect, useState } from 'react';
import { messageOf } from '../../api/httpErrors';
import { useServices } from '../../services';

export type ServiceStatusResult =
  | ServiceStatus
  | { state: 'loading' }
  | { state: 'request_failed'; message: string };

/** Requests the status of `service` once per mount. */
export function useServiceStatus(service: ServiceName): ServiceStatusResult {
  const { http } = useServices();
  const [result, setResult] = useState<ServiceStatusResult>({
    state: 'loading',
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    http
      .get(`/services/${service}/status`, serviceStatusSchema, { signal })
      .then(setResult)
      .catch(error => {
        if (!signal.aborted) {
          setResult({ state: 'request_failed', message: messageOf(error) });
        }
      });
    return () => controller.abort();
  }, [http, service]);

  return result;
}
