import type { TaskRegistry } from '../../isolation/messages';

export const fileAgentTasks = {
  selectRelevantText: async () =>
    (await import('./selectRelevantText')).selectRelevantText,
} satisfies TaskRegistry;
