import { fireEvent, screen } from '@testing-library/react-native';
import {
  press,
  renderConversation,
  settle,
} from '../../../../test/app/renderConversation';
import { wholeRun } from '../../../../test/app/runScripts';
import { startScriptedServer } from '../../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../../test/app/testPlatform';

jest.useFakeTimers();

const SEND = 'POST /conversations/:id/messages';
const field = () => screen.getByLabelText('Message');
const type = text => fireEvent.changeText(field(), text);

async function start() {
  const server = startScriptedServer();
  const accept = server.routes[SEND];
  function loseNextReply() {
    server.routes[SEND] = request => {
      server.routes[SEND] = accept;
      accept(request);
      throw new Error('Connection reset');
    };
  }
  return { server, platform: await signedInPlatform(server), loseNextReply };
}

test('a conversation is created by its first message', async () => {
  const { server, platform } = await start();
  await renderConversation(platform);
  type('  Weather in Leeds? ');
  expect(server.requests('POST /conversations')).toEqual([]);
  await press('Send');
  expect(server.requests(SEND)).toMatchObject([
    { body: { text: 'Weather in Leeds?', timezone: expect.any(String) } },
  ]);
  expect(screen.getByText('Weather in Leeds?')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('');
});

test("the server's notice shows, and a tap asks its question", async () => {
  const { server, platform } = await start();
  const links = [{ label: 'Guide', url: 'https://binnacle.test/guide' }];
  server.catalogue.notice = {
    title: 'Welcome',
    text: 'Try one.',
    questions: ['Rain in Oslo?'],
    links,
  };
  await renderConversation(platform);
  await press('Guide');
  expect(platform.openLink).toHaveBeenCalledWith(links[0].url);
  await press('Rain in Oslo?');
  expect(server.runs).toMatchObject([{ question: 'Rain in Oslo?' }]);
});

test('sends 1 to 8,000 characters, counting near the limit and cutting nothing', async () => {
  await renderConversation((await start()).platform);
  type(' \n ');
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.queryByText(/8,000/)).toBeNull();
  type('a'.repeat(8000));
  expect(screen.getByText('8,000 / 8,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeEnabled();
  type('a'.repeat(8001));
  expect(screen.getByText(/1 character too many/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a failed send keeps the draft, and sending it after a restart makes one run', async () => {
  const { server, platform, loseNextReply } = await start();
  await renderConversation(platform);
  loseNextReply();
  type('Weather in Leeds?');
  await press('Send');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  screen.unmount();
  await renderConversation(platform);
  expect(field()).toHaveDisplayValue('Weather in Leeds?');
  await press('Send');
  const [first, second] = server.requests(SEND);
  expect(second).toEqual(first);
  expect(server.runs).toHaveLength(1);
});

test('a draft edited after a failed send is a new message', async () => {
  const { server, platform, loseNextReply } = await start();
  await renderConversation(platform);
  loseNextReply();
  type('Leeds?');
  await press('Send');
  type('York?');
  await press('Send');
  expect(server.runs.at(-1).question).toBe('York?');
});

test('a send that did arrive stops being shown as failed', async () => {
  const { server, platform, loseNextReply } = await start();
  await renderConversation(platform, server.putConversation().id);
  loseNextReply();
  type('Leeds?');
  await press('Send');
  await settle(() => server.replay(wholeRun));
  expect(screen.queryByText('Not sent')).toBeNull();
  expect(field()).toHaveDisplayValue('');
});

test('a slow reply loses neither the run that overtook it nor the words typed since', async () => {
  const { server, platform } = await start();
  const accept = server.routes[SEND];
  server.routes[SEND] = request => {
    const reply = accept(request);
    server.replay(wholeRun);
    return new Promise(resolve => setTimeout(() => resolve(reply), 1000));
  };
  await renderConversation(platform);
  type('Leeds?');
  await press('Send');
  type('Leeds?And York');
  await settle(undefined, 1000);
  expect(screen.getByText('Leeds now')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('And York');
});
