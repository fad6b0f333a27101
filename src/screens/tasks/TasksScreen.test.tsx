import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { press, settle } from '../../../test/app/renderConversation';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const PROMPT = 'Weather in Oslo';

async function openNewTask() {
  // The scripted server has no POST /tasks route, so every save fails.
  const platform = await signedInPlatform(startScriptedServer());
  await renderApp(platform);
  await settle(() => fireEvent.press(screen.getByText('Tasks')));
  await settle();
  await press('New task');
  await settle();
  return platform;
}

async function saveTask(prompt: string) {
  const field = screen.getByLabelText('What should the assistant do?');
  fireEvent.changeText(field, prompt);
  await press('Save task');
}

test('opening the editor does not request notification permission', async () => {
  const { notifications } = await openNewTask();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('saving requests notification permission', async () => {
  const { notifications } = await openNewTask();
  await saveTask(PROMPT);
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a failed save shows an error and keeps the input', async () => {
  await openNewTask();
  await saveTask(PROMPT);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(PROMPT)).toBeOnTheScreen();
});

test('saving an empty prompt shows a validation error', async () => {
  await openNewTask();
  await saveTask('');
  expect(
    screen.getByText('Say what the assistant should do.'),
  ).toBeOnTheScreen();
});
