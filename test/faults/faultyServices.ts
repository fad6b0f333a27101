import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { NO_DELAYS, type Costs } from '../../bench/harness/costs';
import { endlessWeb } from '../../bench/harness/endlessWeb';
import { deltaEvent } from '../../dev/model/chatProtocol';
import { modelStandIn } from '../../dev/model/routes';
import { standInEnv } from '../../dev/standIns';
import { geocoderStandIn, weatherStandIn } from '../../dev/weather/routes';
import { systemClock } from '../../server/src/clock';

export const SERVICE_FAULTS = ['stall', 'disconnect', 'garbage'] as const;
type ServiceFault = (typeof SERVICE_FAULTS)[number];

/** `service` is the first path segment: model, searxng, web, weather or geocoder. */
type FaultSelector = (service: string) => ServiceFault | undefined;

const GARBAGE = Buffer.from(
  '\0\xff\xfe}{<\n\ndata: {"choices":7\n\n',
  'latin1',
);
const JSON_PREFIX = { contentType: 'application/json', text: '{"results":[' };
const RESPONSE_PREFIXES: Record<string, typeof JSON_PREFIX> = {
  model: {
    contentType: 'text/event-stream',
    text: deltaEvent({ content: '{"' }),
  },
  web: { contentType: 'text/html', text: '<!doctype html><p>The report' },
};

function injectFault(
  response: ServerResponse,
  service: string,
  fault: ServiceFault,
) {
  const { contentType, text } = RESPONSE_PREFIXES[service] ?? JSON_PREFIX;
  response.writeHead(200, { 'content-type': contentType });
  response.write(text, () => {
    if (fault === 'disconnect') {
      response.destroy();
    } else if (fault === 'garbage') {
      response.end(GARBAGE);
    }
  });
}

/** The model, search, page and weather stand-ins, with faults that can be switched on. */
export async function startFaultyServices(costs: Costs = NO_DELAYS) {
  const faultyResponses = new Set<ServerResponse>();
  let selectFault: FaultSelector | undefined;

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('preHandler', async ({ url }, reply) => {
    const service = url.split('/')[1]!;
    const fault = selectFault?.(service);
    if (fault) {
      const response = reply.hijack().raw;
      faultyResponses.add(response);
      response.on('close', () => faultyResponses.delete(response));
      injectFault(response, service, fault);
    }
  });
  await server
    .register(endlessWeb, costs)
    .register(modelStandIn, { prefix: '/model/v1', ...costs.model })
    .register(weatherStandIn, { prefix: '/weather', clock: systemClock })
    .register(geocoderStandIn, { prefix: '/geocoder' })
    .listen({ host: '127.0.0.1', port: 0 });

  return {
    env: standInEnv((server.server.address() as AddressInfo).port),
    setFaultSelector(selector: FaultSelector) {
      selectFault = selector;
    },
    countStalledResponses: () => faultyResponses.size,
    closeStalledResponses: () =>
      faultyResponses.forEach(response => response.destroy()),
    close: () => server.close(),
  };
}
