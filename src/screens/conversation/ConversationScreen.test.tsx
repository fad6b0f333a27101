import { fireEvent, screen } from '@testing-library/react-native';
import {
  press,
  renderConversation,
  settle,
} from '../../../test/app/renderConversation';
import {
  ending,
  events,
  opening,
  wholeRun,
} from '../../../test/app/runScripts';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';

jest.useFakeTimers();

const QUESTION = 'Weather in Leeds?';

async function openAfter(script) {
  const server = startScriptedServer();
  const platform = await signedInPlatform(server);
  const { id } = server.putConversation({ title: 'Trip', unread: true });
  const { run } = server.ask(id, QUESTION);
  server.replay(script);
  await renderConversation(platform, id);
  const play = (...more) => settle(() => server.replay(more));
  const lastFrame = () => server.sockets.received.at(-1);
  return { server, platform, id, runId: run.id, play, lastFrame };
}

test('a run shows its work as it goes, and a chip opens to what the step did', async () => {
  const { play } = await openAfter([]);
  expect(screen.getByText('Planning')).toBeOnTheScreen();
  await play(...opening);
  expect(
    screen.getByLabelText('Checking the weather, Working'),
  ).toBeOnTheScreen();
  await play(...ending);
  expect(screen.getByText('Leeds now')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stop')).toBeNull();

  await press('Weather · Leeds, Done');
  expect(screen.getByText('Leeds, England')).toBeOnTheScreen();
  expect(screen.getByText('1.2 s')).toBeOnTheScreen();
});

test.each([
  ['Allow once', 'once'],
  ['Always allow', 'always'],
  ['Deny', 'deny'],
])(
  'the permission sheet shows what would leave, and sends %s',
  async (label, answer) => {
    const { runId, lastFrame } = await openAfter([
      ...opening,
      events.permission,
    ]);
    expect(screen.getByText('Allow Weather lookup?')).toBeOnTheScreen();
    expect(screen.getByText('Leeds')).toBeOnTheScreen();
    await press(label);
    const promptId = events.permission.prompt.id;
    expect(lastFrame()).toEqual({
      type: 'answer_permission',
      runId,
      promptId,
      answer,
    });
  },
);

test('a prompt can be put aside and reopened, and closes when another device answers', async () => {
  const { play, lastFrame } = await openAfter([...opening, events.permission]);
  await press('Close');
  expect(screen.getByLabelText(/Waiting for you/)).toBeOnTheScreen();
  await press('Review');
  expect(screen.getByText('Allow once')).toBeOnTheScreen();
  await play(events.promptClosed);
  expect(screen.queryByText('Allow once')).toBeNull();
  expect(lastFrame().type).toBe('hello');
});

test.each([
  ['Confirm', true],
  ['Reject', false],
])(
  "%s answers a confirmation, but a double tap on the prompt before doesn't",
  async (label, confirmed) => {
    const { play, lastFrame } = await openAfter([
      ...opening,
      events.permission,
    ]);
    await press('Allow once');
    await play(events.promptClosed, events.confirmation);
    expect(screen.getByText(/drawn from your journal/)).toBeOnTheScreen();
    await press(label);
    expect(lastFrame().type).toBe('answer_permission');
    await settle(undefined, 500);
    await press(label);
    expect(lastFrame()).toMatchObject({
      type: 'answer_confirmation',
      confirmed,
    });
  },
);

test('Stop keeps what had arrived', async () => {
  const { runId, play, lastFrame } = await openAfter([
    ...opening,
    events.metric,
  ]);
  await press('Stop');
  expect(lastFrame()).toEqual({ type: 'stop', runId });
  await play(events.cancelled);
  expect(screen.getByText(/Stopped/)).toBeOnTheScreen();
  expect(screen.getByText('Leeds now')).toBeOnTheScreen();
});

test('a failed run gives its cause, and Retry asks again', async () => {
  const { server } = await openAfter([events.started, events.failed]);
  expect(screen.getByText(events.failed.error)).toBeOnTheScreen();
  await press('Retry');
  expect(server.runs.map(({ question }) => question)).toEqual([
    QUESTION,
    QUESTION,
  ]);
});

test('an answer is copied and shared, and Run again leaves the draft alone', async () => {
  const { server, platform } = await openAfter(wholeRun);
  fireEvent.changeText(screen.getByLabelText('Message'), 'And York?');
  for (const action of [
    'Copy',
    'Share as text',
    'Share as image',
    'Run again',
  ]) {
    await press(action);
  }
  const text = expect.stringContaining('Leeds now');
  expect(platform.sharing.copyText).toHaveBeenCalledWith(text);
  expect(platform.sharing.shareText).toHaveBeenCalledWith(text);
  expect(platform.sharing.shareImage.mock.lastCall[1]).toBe(QUESTION);
  expect(server.runs).toHaveLength(2);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And York?');
});

test('what happened while the socket was down appears once', async () => {
  const { server, play } = await openAfter(opening);
  await settle(() => server.sockets.drop());
  await play(...ending);
  expect(screen.queryByText('Leeds now')).toBeNull();
  await settle(undefined, 250);
  expect(screen.getAllByText('Leeds now')).toHaveLength(1);
  expect(server.requests('GET /runs/:id')).not.toEqual([]);
});

test('a question from another device appears with its answer', async () => {
  const { server, id, play } = await openAfter([events.cancelled]);
  server.ask(id, 'And tomorrow?');
  await play(...wholeRun);
  expect(screen.getByText('And tomorrow?')).toBeOnTheScreen();
  expect(screen.getByText('Leeds now')).toBeOnTheScreen();
});

test('opening marks it read, and deleting it elsewhere says so', async () => {
  const { server, id } = await openAfter(wholeRun);
  expect(server.requests('PATCH /conversations/:id')).toMatchObject([
    { body: { unread: false } },
  ]);
  await settle(() => server.put('conversations', id));
  expect(screen.getByText('This conversation is gone')).toBeOnTheScreen();
  await press('Start a new one');
  expect(screen.getByText('What shall we find out?')).toBeOnTheScreen();
});

test('offline, a cached dashboard opens and nothing can be sent', async () => {
  const { server, platform, id } = await openAfter(wholeRun);
  screen.unmount();
  server.network.state = 'down';
  await renderConversation(platform, id);
  await settle(undefined, 250);
  fireEvent.changeText(screen.getByLabelText('Message'), 'And York?');
  expect(screen.getByText('Leeds now')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByLabelText('Run again')).toBeDisabled();

  server.network.state = 'up';
  await settle(undefined, 2000);
  expect(screen.getByLabelText('Send')).toBeEnabled();
});

test("the server's refusal of a frame is shown", async () => {
  const { server } = await openAfter(opening);
  const error = { code: 'busy', message: 'Try again shortly.' };
  await settle(() => server.sockets.broadcast({ type: 'error', error }));
  expect(screen.getByText(error.message)).toBeOnTheScreen();
});
