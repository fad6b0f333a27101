import { RefusalError } from '../../src/api/httpErrors';
import type { Network } from './scriptedSockets';

interface ScriptedRequest {
  /** Such as `GET /runs/:id`. */
  route: string;
  id: string;
  query: Record<string, string>;
  body: any;
}

export function refuse(
  status: number,
  code = 'refused',
  message = 'Refused.',
): never {
  throw new RefusalError(status, code, message);
}

/** Takes the place of fetch. A route that throws anything but a refusal loses its reply. */
export function scriptFetch(network: Network) {
  const routes: Record<string, (request: ScriptedRequest) => unknown> = {};
  const requests: ScriptedRequest[] = [];

  async function answer(
    address: string,
    init: { method: string; body?: string },
  ) {
    const url = new URL(address);
    const id = url.pathname.split('/')[2] ?? '';
    const exact = `${init.method} ${url.pathname}`;
    const route = exact in routes ? exact : exact.replace(id, ':id');
    const query = Object.fromEntries(url.searchParams);
    const request = { route, id, query, body: JSON.parse(init.body ?? '{}') };
    requests.push(request);
    return (routes[route] ?? refuse(404))(request);
  }

  async function fetch(...request: Parameters<typeof answer>) {
    if (network.state !== 'up') {
      throw new TypeError('Network request failed');
    }
    try {
      const text = JSON.stringify(await answer(...request));
      return {
        ok: true,
        status: text ? 200 : 204,
        json: async () => JSON.parse(text),
      };
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      const { status, code, message } = error;
      return {
        ok: false,
        status,
        json: async () => ({ error: { code, message } }),
      };
    }
  }
  Object.assign(globalThis, { fetch });

  return {
    routes,
    requests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}
