import type { TaskRegistry } from '../../isolation/messages';

export const deviceAgentTasks = {
  readFirstRows: async () => (await import('./readFirstRows')).readFirstRows,
} satisfies TaskRegistry;
