import { onTestFinished } from 'vitest';
import {
  createModelClient,
  type ModelOptions,
} from '../server/src/model/modelClient';
import {
  startScriptedModel,
  type ModelScript,
  type QuirkScript,
} from './scriptedModel';

/** The real client, talking to a scripted server that closes with the test. */
export async function scriptedClient(
  script?: ModelScript,
  quirks?: QuirkScript,
  options?: Partial<ModelOptions>,
) {
  const server = await startScriptedModel(script, quirks);
  onTestFinished(server.close);
  const client = createModelClient({
    url: server.url,
    name: 'small',
    context: 4096,
    concurrency: 1,
    ...options,
  });
  const stop = new AbortController();
  return { server, client, stop, model: client.for('ada', stop.signal) };
}
