import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { press, settle } from '../../../test/app/renderConversation';
import { refuse } from '../../../test/app/scriptedFetch';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';

jest.useFakeTimers();

test('a decision reverts when its request fails', async () => {
  const server = startScriptedServer();
  server.catalogue.tools = [
    {
      tool: 'research.web',
      agent: 'research',
      name: 'Web research',
      purpose: 'Searches.',
      decision: 'unset',
      updatedAt: null,
    },
  ];
  server.routes['PUT /permissions/:id'] = () => refuse(500);
  await renderApp(await signedInPlatform(server));
  await press('Settings');
  await press(/Permissions/);

  await settle(() =>
    fireEvent.press(screen.getByRole('radio', { name: 'Denied' })),
  );
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  expect(screen.getByText('Never changed')).toBeOnTheScreen();
});
