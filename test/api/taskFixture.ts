import type { Message, ScheduledTask } from '@binnacle/protocol';
import { onTestFinished } from 'vitest';
import { startDueTasks } from '../../server/src/schedules/scheduler';
import { scheduledTasks } from '../../server/src/schedules/tables';
import { signIn } from '../apiClient';
import type { TestServer } from '../testServer';

export const START_TIME = '2027-03-01T05:00:00.000Z';
export const FIRST_SLOT = '2027-03-01T06:00:00.000Z';
export const SECOND_SLOT = '2027-03-02T06:00:00.000Z';

export const DAILY_TASK = {
  prompt: 'What is the weather in Oslo today?',
  recurrence: 'daily',
  timeOfDay: '07:00',
  timezone: 'Europe/Oslo',
};

/** Sets the server's clock to `time` and runs one scheduler poll. */
export async function pollAt(server: TestServer, time: string) {
  server.clock.set(time);
  await startDueTasks(server.context);
}

/** Creates a new user with one task at `now`. The task is deleted when the test ends. */
export async function createTaskFixture(
  server: TestServer,
  overrides: object = {},
  now = START_TIME,
) {
  server.clock.set(now);
  const user = await signIn(server);
  await user.allow('weather.lookup');
  const task: ScheduledTask = await user.post('/tasks', {
    ...DAILY_TASK,
    ...overrides,
  });
  onTestFinished(async () => {
    await server.context.db.delete(scheduledTasks);
  });

  async function listMessages(): Promise<Message[]> {
    const path = `/conversations/${task.conversationId}/messages`;
    return (await user.get(path)).items;
  }

  return {
    user,
    task,
    taskPath: `/tasks/${task.id}`,
    listMessages,
    fetchTask: async (): Promise<ScheduledTask> =>
      (await user.get('/tasks')).items[0],
    listStartedSlots: async () =>
      (await listMessages()).map(({ run }) => run?.scheduledFor),
    waitForLastRun: async () =>
      user.settled((await listMessages()).at(-1)!.run!),
  };
}
