import type { DeviceData, DeviceResult } from '@binnacle/protocol';
import { signIn, type ApiClient } from '../apiClient';

export const FOLDER = {
  folderUri: 'file:///Documents/Reports',
  folderPath: '/Documents/Reports',
};

export async function signInWithWorkspace(server: { url: string }) {
  const user = await signIn(server);
  await user.put('/workspace', FOLDER);
  await user.allow('device.files');
  return user;
}

/** Asks `question`, waits for its first prompt, and returns the device's side of the exchange. */
export async function startDeviceAction(
  user: ApiClient,
  question: string,
  conversationId?: string,
) {
  const socket = await user.connect();
  const run = await user.ask(question, { conversationId });
  const { prompt }: any = await user.runWhen(run, current => current.prompt);
  const ids = { runId: run.id, promptId: prompt.id as string };
  const dataPath = `/workspace/requests/${prompt.id}/data`;

  function sendAnswer(confirmed: boolean) {
    socket.send({ type: 'answer_confirmation', ...ids, confirmed });
  }

  function sendResult(result: DeviceResult) {
    socket.send({ type: 'device_result', ...ids, ...result });
  }

  function waitForRequest() {
    return socket.next(frame => frame.type === 'device_request');
  }

  function confirmAction() {
    sendAnswer(true);
    return waitForRequest();
  }

  async function completeAction(data?: DeviceData) {
    await confirmAction();
    if (data) {
      await user.put(dataPath, data);
    }
    sendResult({ outcome: 'done' });
    return user.settled(run);
  }

  return {
    run,
    ids,
    dataPath,
    action: prompt.action,
    sendAnswer,
    sendResult,
    waitForRequest,
    confirmAction,
    completeAction,
  };
}

/** Returns the ended run of a `question` whose one device action reads `content`. */
export async function answerWithFile(
  user: ApiClient,
  question: string,
  content: string | Uint8Array,
) {
  const { completeAction } = await startDeviceAction(user, question);
  return completeAction({
    type: 'file',
    base64: Buffer.from(content).toString('base64'),
  });
}
