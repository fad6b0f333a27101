import { randomUUID } from 'node:crypto';
import { MAX_TASKS_PER_USER } from '@binnacle/protocol';
import { describe, expect, test } from 'vitest';
import { signIn } from '../apiClient';
import { startSharedServer } from './sharedServer';
import {
  createTaskFixture,
  DAILY_TASK,
  FIRST_SLOT,
  pollAt,
  SECOND_SLOT,
} from './taskFixture';

const server = await startSharedServer();

describe('POST /tasks', () => {
  test('computes nextRunAt in the task’s time zone', async () => {
    const { task } = await createTaskFixture(server);
    expect(task).toMatchObject({ active: true, nextRunAt: FIRST_SLOT });
  });

  test('creates a conversation if conversationId is omitted', async () => {
    const { user, task } = await createTaskFixture(server);
    const conversation = await user.get(
      `/conversations/${task.conversationId}`,
    );
    expect(conversation.title).toBe(DAILY_TASK.prompt);
  });

  test('is idempotent for a repeated id', async () => {
    const id = randomUUID();
    const { user, task } = await createTaskFixture(server, { id });
    await user.post('/tasks', { ...DAILY_TASK, id });
    expect((await user.get('/tasks')).items).toEqual([task]);
  });

  test.each([
    ['a blank prompt', { prompt: ' ' }],
    ['a prompt of 2,001 characters', { prompt: 'a'.repeat(2001) }],
    ['timeOfDay 24:00', { timeOfDay: '24:00' }],
    ['an unknown timezone', { timezone: 'Europe/Atlantis' }],
    ['weekly without weekday', { recurrence: 'weekly' }],
    ['monthly without dayOfMonth', { recurrence: 'monthly' }],
    ['dayOfMonth 29', { recurrence: 'monthly', dayOfMonth: 29 }],
    ['a nonexistent date', { recurrence: 'once', date: '2028-02-30' }],
    ['a date in the year 9999', { recurrence: 'once', date: '9999-12-31' }],
    ['a past date', { recurrence: 'once', date: '2027-02-28' }],
  ])('rejects %s', async (_name, fields) => {
    const { user } = await createTaskFixture(server);
    const response = await user.request('POST', '/tasks', {
      ...DAILY_TASK,
      ...fields,
    });
    expect(response.status).toBe(400);
  });

  test('rejects a task beyond MAX_TASKS_PER_USER', async () => {
    const { user } = await createTaskFixture(server);
    for (let count = 1; count < MAX_TASKS_PER_USER; count++) {
      await user.post('/tasks', DAILY_TASK);
    }
    const { body } = await user.request('POST', '/tasks', DAILY_TASK);
    expect(body.error.message).toContain('50 tasks');
  });
});

describe('PATCH /tasks/:id with basePrompt', () => {
  test('refuses to replace a prompt that another device changed', async () => {
    const { user, task, taskPath, fetchTask } = await createTaskFixture(server);
    await user.patch(taskPath, { prompt: 'Bergen' });
    const { status } = await user.request('PATCH', taskPath, {
      prompt: 'Leeds',
      basePrompt: task.prompt,
    });
    expect(status).toBe(409);
    expect((await fetchTask()).prompt).toBe('Bergen');
  });

  test('accepts a repeated request', async () => {
    const { user, task, taskPath } = await createTaskFixture(server);
    const change = { prompt: 'Leeds', basePrompt: task.prompt };
    await user.patch(taskPath, change);
    expect((await user.patch(taskPath, change)).prompt).toBe('Leeds');
  });
});

describe('a once task without a date', () => {
  test('moves to the next occurrence of a changed timeOfDay', async () => {
    const { user, taskPath } = await createTaskFixture(server, {
      recurrence: 'once',
      timeOfDay: '05:00',
    });
    expect(await user.patch(taskPath, { timeOfDay: '07:00' })).toMatchObject({
      date: '2027-03-01',
      nextRunAt: FIRST_SLOT,
    });
  });

  test('can be activated again after its run', async () => {
    const { user, taskPath } = await createTaskFixture(server, {
      recurrence: 'once',
    });
    await pollAt(server, FIRST_SLOT);
    const { nextRunAt } = await user.patch(taskPath, { active: true });
    expect(nextRunAt).toBe(SECOND_SLOT);
  });
});

test('each audit entry of a task names its prompt', async () => {
  const { user, task, taskPath } = await createTaskFixture(server);
  await user.patch(taskPath, { timeOfDay: '09:00' });
  await user.delete(`/conversations/${task.conversationId}`);
  await user.delete(taskPath);
  const prompts = (await user.audit())
    .filter(({ detail }) => detail.taskId === task.id)
    .map(({ personal }) => personal?.prompt);
  expect(prompts).toEqual(Array(4).fill(task.prompt));
});

describe('another user', () => {
  test.each([
    ['PATCH', '', { active: false }],
    ['DELETE', '', undefined],
    ['GET', '/plan', undefined],
  ])('gets 404 for %s /tasks/:id%s', async (method, suffix, body) => {
    const { taskPath } = await createTaskFixture(server);
    const otherUser = await signIn(server);
    const response = await otherUser.request(method, taskPath + suffix, body);
    expect(response.status).toBe(404);
  });

  test.each(['id', 'conversationId'] as const)(
    'gets 404 when creating a task with the same %s',
    async field => {
      const { task } = await createTaskFixture(server);
      const otherUser = await signIn(server);
      const body = { ...DAILY_TASK, [field]: task[field] };
      const response = await otherUser.request('POST', '/tasks', body);
      expect(response.status).toBe(404);
    },
  );
});

describe('GET /sync', () => {
  test('includes a new task', async () => {
    const { user, task } = await createTaskFixture(server);
    expect((await user.get('/sync')).tasks.changed).toEqual([task]);
  });

  test('includes a deletion', async () => {
    const { user, task, taskPath } = await createTaskFixture(server);
    await user.delete(taskPath);
    expect((await user.get('/sync')).tasks.deleted).toEqual([task.id]);
  });
});

describe('after the target conversation is deleted', () => {
  test('the task syncs as paused', async () => {
    const { user, task } = await createTaskFixture(server);
    const { cursor } = await user.get('/sync');
    await user.delete(`/conversations/${task.conversationId}`);
    const { tasks } = await user.get(`/sync?since=${cursor}`);
    expect(tasks.changed).toMatchObject([
      { active: false, conversationId: null },
    ]);
  });

  test('activating the task creates a conversation', async () => {
    const { user, task, taskPath } = await createTaskFixture(server);
    await user.delete(`/conversations/${task.conversationId}`);
    const { conversationId } = await user.patch(taskPath, { active: true });
    const { items } = await user.get('/conversations');
    expect(items).toMatchObject([{ id: conversationId }]);
  });
});

describe('GET /tasks/:id/plan', () => {
  test('lists the planned tools with their decisions', async () => {
    const { user, taskPath } = await createTaskFixture(server);
    await user.decide('weather.lookup', 'unset');
    const { tools } = await user.get(`${taskPath}/plan`);
    expect(tools).toMatchObject([
      { tool: 'weather.lookup', decision: 'unset' },
    ]);
  });

  test('executes no tool', async () => {
    const { user, taskPath } = await createTaskFixture(server);
    await user.get(`${taskPath}/plan`);
    const actions = (await user.audit()).map(({ action }) => action);
    expect(actions).not.toContain('tool.use');
  });

  test('returns the planner’s question for a vague prompt', async () => {
    const { user, taskPath } = await createTaskFixture(server, {
      prompt: 'What is the weather?',
    });
    expect((await user.get(`${taskPath}/plan`)).question).toMatch(/\?$/);
  });
});
