import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { systemClock, type Clock } from '../server/src/clock';
import { explainPort } from '../server/src/startup/ports';
import { createMailbox, type Mailbox } from './mail/mailbox';
import { modelStandIn } from './model/routes';
import { registerSampleFiles } from './samples/routes';
import { sampleWeb } from './sampleWeb/routes';
import { searchStandIn } from './search/routes';
import { geocoderStandIn, weatherStandIn } from './weather/routes';

export interface StandIns {
  url: string;
  webUrl: string;
  mailUrl: string;
  env: Record<string, string>;
  mailbox: Mailbox;
  server: Server;
  close(): Promise<void>;
}

/** The settings that point a server at the stand-ins on a port. */
export function standInEnv(port: number): Record<string, string> {
  const url = `http://localhost:${port}`;
  return {
    MODEL_URL: `${url}/model/v1`,
    MODEL_NAME: 'stand-in',
    SEARCH_URL: `${url}/searxng`,
    WEATHER_URL: `${url}/weather`,
    GEOCODER_URL: `${url}/geocoder`,
    FETCH_ALLOW: `localhost:${port},127.0.0.1:${port}`,
  };
}

/** One loopback server for everything that lies outside Binnacle. Port 0 takes a free one. */
export async function startStandIns(
  port: number,
  clock: Clock = systemClock,
): Promise<StandIns> {
  // It listens first, because the pages must know their own address.
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(explainPort);
  const { port: taken } = server.address() as AddressInfo;
  const url = `http://localhost:${taken}`;
  const webUrl = `${url}/web`;
  const mailUrl = `${url}/mail`;
  const mailbox = createMailbox(mailUrl);

  await Fastify({ serverFactory: handler => server.on('request', handler) })
    .register(modelStandIn, { prefix: '/model/v1' })
    .register(searchStandIn, { prefix: '/searxng', webUrl })
    .register(sampleWeb, { prefix: '/web', webUrl })
    .register(registerSampleFiles, { prefix: '/samples' })
    .register(weatherStandIn, { prefix: '/weather', clock })
    .register(geocoderStandIn, { prefix: '/geocoder' })
    .register(mailbox.routes, { prefix: '/mail' })
    .ready();

  return {
    url,
    webUrl,
    mailUrl,
    env: standInEnv(taken),
    mailbox,
    server,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
