import { Problem } from '../problem';
import type {
  ChildMessage,
  TaskOutcome,
  TaskRegistry,
  TaskRequest,
} from './messages';
import { startWatchdog } from './watchdog';

async function handleRequest(
  tasks: TaskRegistry,
  request: TaskRequest,
): Promise<TaskOutcome> {
  try {
    const task = await tasks[request.name]?.();
    if (!task) {
      throw new Error(`No isolated task is called ${request.name}`);
    }
    const output =
      request.type === 'run' ? await task(request.input as never) : undefined;
    return { type: 'done', output };
  } catch (error) {
    if (error instanceof Problem) {
      const { code, message, status } = error;
      return { type: 'problem', code, message, status };
    }
    return { type: 'bug', error };
  }
}

/** The child's main function. Its command-line argument is its memory limit in bytes. */
export function serveTasks(tasks: TaskRegistry): void {
  startWatchdog(Number(process.argv[2]));
  process.on('disconnect', () => process.exit());
  process.on('message', async (request: TaskRequest) => {
    const outcome = await handleRequest(tasks, request);
    const residentBytes = process.memoryUsage.rss();
    process.send?.({ ...outcome, residentBytes } satisfies ChildMessage);
  });
}
