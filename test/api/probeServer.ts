import type { Run } from '@binnacle/protocol';
import { afterAll, beforeAll } from 'vitest';
import { signIn } from '../apiClient';
import { createProbeTools, planOf } from '../probeTools';
import { startTestServer, type TestServer } from '../testServer';

export const bodiesOf = ({ components }: Run) =>
  components.map(({ payload }: any) => payload.body);

export const statusesOf = ({ steps }: Run) => steps.map(({ status }) => status);

/** One server for a file's tests, whose tools are probes and whose plans the test writes. */
export function probeServer(onCall?: Parameters<typeof createProbeTools>[0]) {
  const probes = createProbeTools(onCall);
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ createTools: probes.createTools });
  });
  afterAll(() => server.close());

  function reply(replies: Record<string, unknown>) {
    server.scriptModel(({ name }) => replies[name]);
  }

  return {
    server: () => server,
    release: probes.release,
    reply,
    plan: (...steps: Parameters<typeof planOf>) =>
      reply({ plan: planOf(...steps), arguments: { text: 'derived text' } }),
    async newUser(...allowed: string[]) {
      const user = await signIn(server);
      await user.allow(...allowed);
      const socket = await user.connect();
      return {
        ...user,
        socket,
        calls: () => probes.callsOf(user.userId),
        texts: () => probes.callsOf(user.userId).map(({ text }) => text),
        /** Answers the run's next prompt, and gives that prompt back. */
        async reply({ id: runId }: Run, answer: any) {
          const prompt = await socket.nextPrompt(runId);
          const ids = { runId, promptId: prompt.id };
          socket.send(
            typeof answer === 'boolean'
              ? { ...ids, type: 'answer_confirmation', confirmed: answer }
              : { ...ids, type: 'answer_permission', answer },
          );
          return prompt;
        },
      };
    },
  };
}
