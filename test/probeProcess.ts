// A server in a process of its own, for tests to kill or freeze in mid-run.
import { createProbeTools, planOf, recordEffect } from './probeTools';
import { databaseAt } from './scratchDatabase';
import { startTestServer } from './testServer';

const plan = planOf(
  ['journal.write', 'finished'],
  ['journal.write', 'hold unfinished'],
);
const probes = createProbeTools(recordEffect);
const server = await startTestServer({
  database: databaseAt(process.argv[2]!),
  createTools: probes.createTools,
  script: ({ name }) => (name === 'plan' ? plan : undefined),
});
process.on('message', probes.release);
process.on('disconnect', () => process.exit());
process.send!(server.url);
