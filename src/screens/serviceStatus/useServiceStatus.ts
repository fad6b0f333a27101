import {
  serviceStatusSchema,
  type ServiceName,
  type ServiceStatus,
} from '@binnacle/protocol';
import { useCallback } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';

export type ServiceStatusResult =
  | ServiceStatus
  | { state: 'loading' }
  | { state: 'request_failed'; message: string };

/** Requests the status of `service` once per mount. */
export function useServiceStatus(service: ServiceName): ServiceStatusResult {
  const { http } = useServices();
  const fetchStatus = useCallback(
    () => http.get(`/services/${service}/status`, serviceStatusSchema),
    [http, service],
  );
  const { value, error } = useRequest(fetchStatus);
  if (error !== undefined) {
    return { state: 'request_failed', message: error };
  }
  return value ?? { state: 'loading' };
}
