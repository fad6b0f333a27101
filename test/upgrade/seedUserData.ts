import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { answerWithFile, FOLDER } from '../api/workspaceDevice';
import type { ApiClient } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';

const SALES_CSV = 'Month,Sales\n2026-09,10\n2026-10,20\n2026-11,30\n2026-12,40';
const WALK_GPX =
  '<?xml version="1.0"?><gpx><wpt lat="1" lon="2"><name>The tea room is on the quay.</name></wpt><wpt lat="3" lon="4"><name>Pier</name></wpt></gpx>';

async function askAboutFile(
  user: ApiClient,
  question: string,
  fileName: string,
  content: string | Uint8Array,
) {
  const { id } = await uploadProcessedFile(user, fileName, content);
  return user.ask(question, { attachmentIds: [id] });
}

async function installHandler(user: ApiClient) {
  const question = 'Where is the tea room?';
  const run = await askAboutFile(user, question, 'walk.gpx', WALK_GPX);
  const { prompt } = await user.runWhen(run, current => current.prompt);
  const socket = await user.connect();
  const ids = { runId: run.id, promptId: prompt!.id };
  socket.send({ type: 'answer_confirmation', ...ids, confirmed: true });
  await user.settled(run);
}

/** The older write loses, and is kept as an earlier version. */
async function writeJournalEntry(user: ApiClient) {
  const path = `/journal/${randomUUID()}`;
  const entry = { date: '2026-12-01', title: 'Walk', mood: 4, tags: ['café'] };
  for (const [body, updatedAt] of [
    ['Along the canal.', '2026-12-02T10:00:00Z'],
    ['Along the river.', '2026-12-01T10:00:00Z'],
  ]) {
    await user.put(path, { ...entry, body, updatedAt });
  }
}

/** Gives `user` each kind of stored data. The upgrade tests find the runs by their questions. */
export async function seedUserData(user: ApiClient) {
  await user.allow('data.analyse', 'data.forecast', 'device.files');
  await user.allow('files.extend', 'files.read', 'research.web');
  await user.decide('journal.write', 'denied');
  await user.put('/workspace', FOLDER);
  await user.patch('/me', { memoryEnabled: true });
  await writeJournalEntry(user);
  await installHandler(user);
  await user.answer('I live in Bergen.');
  await user.answer('What is the latest news on heat pumps?');
  await user.settled(
    await askAboutFile(user, 'Forecast the sales', 'sales.csv', SALES_CSV),
  );
  const archive = zipSync({ 'notes.txt': strToU8('The rope is in the shed.') });
  await user.settled(
    await askAboutFile(user, 'Where is the rope?', 'notes.zip', archive),
  );
  await answerWithFile(
    user,
    'Read costs.csv in my workspace',
    'Item,Cost\nRope,12\nPaint,30',
  );
  await user.post('/tasks', {
    prompt: 'Forecast 10, 12, 14, 16',
    recurrence: 'monthly',
    dayOfMonth: 1,
    timeOfDay: '07:00',
    timezone: 'Europe/Oslo',
  });
  const waitingRun = await user.ask('What is the weather in Oslo today?');
  await user.runWhen(waitingRun, run => run.prompt);
}
