import type { TaskRegistry } from '../../isolation/messages';

export const deviceAgentTasks = {
  readTableRows: async () => (await import('./readTableRows')).readTableRows,
} satisfies TaskRegistry;
