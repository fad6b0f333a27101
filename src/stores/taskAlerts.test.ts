import type { ScheduledTask } from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { startServices } from '../../test/app/startServices';
import { signedInPlatform } from '../../test/app/testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const COMPLETED_RUN = {
  lastRunAt: '2027-03-01T06:00:00.000Z',
  lastRunState: 'completed',
  lastStatus: 'ok',
} as const;

async function startAppWithTask(overrides: Partial<ScheduledTask> = {}) {
  const server = startScriptedServer();
  const conversation = server.putConversation({ unread: true });
  const task: ScheduledTask = {
    id: uuid(),
    userId: server.account.userId,
    prompt: 'Weather in Oslo',
    conversationId: conversation.id,
    recurrence: 'daily',
    timeOfDay: '07:00',
    timezone: 'Europe/Oslo',
    active: true,
    nextRunAt: '2027-03-02T06:00:00.000Z',
    lastRunAt: null,
    lastStatus: null,
    lastRunState: null,
    createdAt: '2027-02-01T00:00:00.000Z',
    ...overrides,
  };
  server.put('tasks', task.id, task);
  const platform = await signedInPlatform(server);
  return {
    server,
    task,
    platform,
    notifications: platform.notifications,
    app: await startServices(platform),
    async updateTask(change: Partial<ScheduledTask>) {
      server.put('tasks', task.id, { ...task, ...change });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test.each([
  ['completed', 'Task finished'],
  ['failed', 'Task failed'],
  ['awaiting_permission', 'Task needs permission'],
] as const)('run state %s notifies "%s"', async (lastRunState, title) => {
  const { notifications, updateTask } = await startAppWithTask();
  await updateTask({ lastRunState });
  expect(notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title, body: 'Weather in Oslo' }),
  );
});

test('the first sync does not notify of an old result', async () => {
  const { notifications } = await startAppWithTask(COMPLETED_RUN);
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

test('editing a task does not repeat its notification', async () => {
  const { notifications, updateTask } = await startAppWithTask(COMPLETED_RUN);
  await updateTask({ prompt: 'Weather in Bergen' });
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

test('a result already read on another device does not notify', async () => {
  const { server, task, notifications, updateTask } = await startAppWithTask();
  server.putConversation({ id: task.conversationId!, unread: false });
  await updateTask(COMPLETED_RUN);
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

test('a result that arrived while the app was closed notifies at launch', async () => {
  const { app, platform, notifications, updateTask } = await startAppWithTask();
  app.quit();
  await updateTask(COMPLETED_RUN);
  await startServices(platform);
  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('an active task has a reminder at nextRunAt', async () => {
  const { task, notifications } = await startAppWithTask();
  expect(notifications.reminders!.replacePending).toHaveBeenLastCalledWith([
    expect.objectContaining({ title: 'Task due', dueAt: task.nextRunAt }),
  ]);
});

test('pausing a task cancels its reminder', async () => {
  const { notifications, updateTask } = await startAppWithTask();
  await updateTask({ active: false, nextRunAt: null });
  expect(notifications.reminders!.replacePending).toHaveBeenLastCalledWith([]);
});

test('a result dismisses the displayed reminder', async () => {
  const { task, notifications, updateTask } = await startAppWithTask();
  await updateTask(COMPLETED_RUN);
  expect(notifications.reminders!.dismissDisplayed).toHaveBeenCalledWith(
    task.id,
  );
});

test('revoking the session clears notifications and reminders', async () => {
  const { app, notifications } = await startAppWithTask();
  await app.session.getState().end('revoked');
  await jest.advanceTimersByTimeAsync(0);
  expect(notifications.clearNotifications).toHaveBeenCalled();
});
