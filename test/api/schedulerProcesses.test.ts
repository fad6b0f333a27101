import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startSharedServer } from './sharedServer';
import {
  createTaskFixture,
  FIRST_SLOT,
  pollAt,
  START_TIME,
} from './taskFixture';

const server = await startSharedServer();

async function startSecondProcess() {
  const child = fork(
    new URL('../schedulerProcess.ts', import.meta.url),
    [server.database.url, START_TIME],
    { execArgv: ['--import', 'tsx'] },
  );
  onTestFinished(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  await once(child, 'message');
  return {
    async pollAt(time: string) {
      child.send(time);
      await once(child, 'message');
    },
  };
}

test('two processes polling concurrently post one message per slot', async () => {
  const { listStartedSlots } = await createTaskFixture(server);
  const secondProcess = await startSecondProcess();
  const slots = [1, 2, 3, 4, 5, 6, 7].map(
    day => `2027-03-0${day}T06:00:00.000Z`,
  );
  for (const slot of slots) {
    await Promise.all([secondProcess.pollAt(slot), pollAt(server, slot)]);
  }
  expect(await listStartedSlots()).toEqual(slots);
});

test('a restart does not repeat a slot that has started', async () => {
  const { listStartedSlots } = await createTaskFixture(server);
  await pollAt(server, FIRST_SLOT);
  await server.restart();
  await pollAt(server, FIRST_SLOT);
  expect(await listStartedSlots()).toEqual([FIRST_SLOT]);
});

test('five slots missed during downtime produce one late run', async () => {
  const { fetchTask, listStartedSlots } = await createTaskFixture(server);
  await server.restart(() => server.clock.set('2027-03-05T12:00Z'));
  await expect
    .poll(fetchTask)
    .toMatchObject({ nextRunAt: '2027-03-06T06:00:00.000Z' });
  expect(await listStartedSlots()).toEqual([FIRST_SLOT]);
});
