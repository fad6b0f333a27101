import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { createModelClient } from '../../server/src/model/modelClient';
import { planOf, taskFor } from '../../test/planningFixtures';
import { modelStandIn } from './routes';

it.each([{}, { firstTokenMs: 1, tokensPerSecond: 10_000 }])(
  'serves the real client, with the costs %o',
  async costs => {
    const api = Fastify({ forceCloseConnections: true }).register(
      modelStandIn,
      costs,
    );
    onTestFinished(() => api.close());
    const url = await api.listen({ host: '127.0.0.1', port: 0 });
    const client = createModelClient({
      url,
      name: 'rules',
      context: 4096,
      concurrency: 1,
    });
    const { steps } = await planOf(
      client.for('ada', new AbortController().signal),
      taskFor('Weather in Tromsø'),
    );
    expect(steps).toMatchObject([{ args: { places: ['Tromsø'] } }]);
  },
);
