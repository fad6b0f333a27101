import type { TaskRegistry } from '../isolation/messages';

export const handlerTasks = {
  executeHandler: async () => (await import('./executeHandler')).executeHandler,
  sampleFile: async () => (await import('./sampleFile')).sampleFile,
} satisfies TaskRegistry;
