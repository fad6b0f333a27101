import { analysisTasks } from '../analysis/isolatedTasks';
import { auditTasks } from '../audit/isolatedTasks';
import { forecastTasks } from '../forecast/isolatedTasks';
import { deviceAgentTasks } from '../agents/device/isolatedTasks';
import { fileAgentTasks } from '../agents/files/isolatedTasks';
import { handlerTasks } from '../formatHandlers/isolatedTasks';
import { formatTasks } from '../formats/isolatedTasks';
import { pageTasks } from '../pages/isolatedTasks';
import type { TaskRegistry } from './messages';

/** Every feature's `isolatedTasks.ts`. Inputs and outputs are structured clones. */
export const isolatedTasks = {
  ...analysisTasks,
  ...auditTasks,
  ...forecastTasks,
  ...deviceAgentTasks,
  ...fileAgentTasks,
  ...formatTasks,
  ...handlerTasks,
  ...pageTasks,
} satisfies TaskRegistry;
