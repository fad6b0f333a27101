// A server process. argv holds the database URL and the start time; each IPC message is a time at which to poll.
import { startDueTasks } from '../server/src/schedules/scheduler';
import { createMovableClock } from './movableClock';
import { databaseAt } from './scratchDatabase';
import { startTestServer } from './testServer';

const clock = createMovableClock();
clock.set(process.argv[3]!);
const server = await startTestServer({
  database: databaseAt(process.argv[2]!),
  clock,
});
process.on('message', async (time: string) => {
  clock.set(time);
  await startDueTasks(server.context);
  process.send!('polled');
});
process.on('disconnect', () => process.exit());
process.send!('ready');
