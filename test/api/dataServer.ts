import { readFileSync } from 'node:fs';
import { contentSchema, type Run } from '@binnacle/protocol';
import { signIn } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';
import { startSharedServer } from './sharedServer';

export function readSample(fileName: string) {
  return {
    [fileName]: readFileSync(
      new URL(`../../dev/samples/files/${fileName}`, import.meta.url),
      'utf8',
    ),
  };
}

export function getPayloads({ components }: Run, type: string): any[] {
  return components
    .filter(component => component.type === type)
    .map(component => contentSchema.parse(component).payload);
}

/** Starts a server for the current test file. */
export async function startDataServer() {
  const server = await startSharedServer();

  /** Creates a user and a conversation whose first message carries `files`. */
  async function startConversation(files: Record<string, string> = {}) {
    const user = await signIn(server);
    await user.allow('data.analyse', 'data.forecast', 'research.web');
    const { id: conversationId } = await user.post('/conversations', {});
    const unsentFiles = await Promise.all(
      Object.entries(files).map(([name, content]) =>
        uploadProcessedFile(user, name, content),
      ),
    );
    const ask = (question: string) =>
      user.answer(question, {
        conversationId,
        attachmentIds: unsentFiles.splice(0).map(({ id }) => id),
      });
    return { user, ask };
  }

  async function askAbout(files: Record<string, string>, question: string) {
    return (await startConversation(files)).ask(question);
  }

  return { server, startConversation, askAbout };
}
