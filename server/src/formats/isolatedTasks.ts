import type { TaskRegistry } from '../isolation/messages';
import { loadBytes, type FileSource } from './fileSource';

export const formatTasks = {
  async readFile() {
    const { readFile } = await import('./readFile');
    return async (source: FileSource) =>
      readFile({ fileName: source.fileName, bytes: await loadBytes(source) });
  },
} satisfies TaskRegistry;
