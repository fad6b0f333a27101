import type { TaskRegistry } from '../isolation/messages';

export const formatTasks = {
  readFile: async () => (await import('./readFile')).readFile,
} satisfies TaskRegistry;
