import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { runs } from '../../server/src/runs/tables';
import { startSharedServer } from './sharedServer';
import {
  createTaskFixture,
  FIRST_SLOT,
  pollAt,
  SECOND_SLOT,
} from './taskFixture';

const server = await startSharedServer();

describe('a due task', () => {
  test('posts one assistant message with the result', async () => {
    const { listMessages, waitForLastRun } = await createTaskFixture(server);
    await pollAt(server, FIRST_SLOT);
    await waitForLastRun();
    expect(await listMessages()).toMatchObject([
      { role: 'assistant', text: expect.stringContaining('Oslo') },
    ]);
  });

  test('records lastStatus ok', async () => {
    const { fetchTask, waitForLastRun } = await createTaskFixture(server);
    await pollAt(server, FIRST_SLOT);
    await waitForLastRun();
    expect((await fetchTask()).lastStatus).toBe('ok');
  });

  test('is audited with actor scheduler', async () => {
    const { user, task } = await createTaskFixture(server);
    await pollAt(server, FIRST_SLOT);
    const entries = await user.audit();
    expect(entries.filter(({ actor }) => actor === 'scheduler')).toMatchObject([
      { action: 'task.run', detail: { taskId: task.id } },
    ]);
  });

  test('becomes inactive if its recurrence is once', async () => {
    const { fetchTask } = await createTaskFixture(server, {
      recurrence: 'once',
    });
    await pollAt(server, FIRST_SLOT);
    expect(await fetchTask()).toMatchObject({ active: false, nextRunAt: null });
  });
});

describe('no run starts', () => {
  test('before the slot', async () => {
    const { listMessages } = await createTaskFixture(server);
    await pollAt(server, '2027-03-01T05:59:00Z');
    expect(await listMessages()).toEqual([]);
  });

  test('for an inactive task', async () => {
    const { listMessages } = await createTaskFixture(server, { active: false });
    await pollAt(server, FIRST_SLOT);
    expect(await listMessages()).toEqual([]);
  });

  test('after the user requests deletion', async () => {
    const { user } = await createTaskFixture(server);
    await user.post('/me/deletion', { confirm: 'DELETE' });
    await pollAt(server, FIRST_SLOT);
    const { db } = server.context;
    expect(await db.$count(runs, eq(runs.userId, user.userId))).toBe(0);
  });
});

test.each([
  {
    previousDay: '2027-03-27',
    day: '2027-03-28',
    expected: '2027-03-28T01:30:00.000Z',
  },
  {
    previousDay: '2027-10-30',
    day: '2027-10-31',
    expected: '2027-10-31T00:30:00.000Z',
  },
])(
  'daily at 02:30 in Oslo runs once on $day',
  async ({ previousDay, day, expected }) => {
    const { listStartedSlots } = await createTaskFixture(
      server,
      { timeOfDay: '02:30' },
      `${previousDay}T12:00Z`,
    );
    for (const time of ['00:00', '00:30', '01:00', '01:30', '02:30', '22:00']) {
      await pollAt(server, `${day}T${time}Z`);
    }
    expect(await listStartedSlots()).toEqual([expected]);
  },
);

describe('editing a task', () => {
  test('does not skip a slot that is due', async () => {
    const { user, taskPath, listStartedSlots } =
      await createTaskFixture(server);
    server.clock.set(FIRST_SLOT);
    await user.patch(taskPath, { timeOfDay: '06:00' });
    expect(await listStartedSlots()).toEqual([FIRST_SLOT]);
  });

  test('keeps the upcoming slot if the schedule is unchanged', async () => {
    const { user, taskPath } = await createTaskFixture(server);
    const task = await user.patch(taskPath, { prompt: 'Weather in Bergen?' });
    expect(task.nextRunAt).toBe(FIRST_SLOT);
  });

  test('does not repeat a slot if the clock has moved back', async () => {
    const { user, taskPath } = await createTaskFixture(server);
    await pollAt(server, FIRST_SLOT);
    server.clock.advance(-60_000);
    const task = await user.patch(taskPath, { prompt: 'Weather in Bergen?' });
    expect(task.nextRunAt).toBe(SECOND_SLOT);
  });
});

describe('a run whose permission prompt expires', () => {
  async function expirePrompt() {
    const fixture = await createTaskFixture(server);
    await fixture.user.decide('weather.lookup', 'unset');
    await pollAt(server, FIRST_SLOT);
    await expect
      .poll(fixture.fetchTask)
      .toMatchObject({ lastRunState: 'awaiting_permission' });
    server.clock.advance(10 * 60_000);
    await fixture.waitForLastRun();
    return fixture;
  }

  test('records lastStatus failed', async () => {
    const { fetchTask } = await expirePrompt();
    expect((await fetchTask()).lastStatus).toBe('failed');
  });

  test('posts the error', async () => {
    const { listMessages } = await expirePrompt();
    expect(await listMessages()).toMatchObject([
      { text: 'Permission not given' },
    ]);
  });

  test('leaves the next slot scheduled', async () => {
    const { fetchTask } = await expirePrompt();
    expect((await fetchTask()).nextRunAt).toBe(SECOND_SLOT);
  });
});
