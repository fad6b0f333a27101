import { act, render, screen, userEvent } from '@testing-library/react-native';
import {
  createDevice,
  refusal,
  scriptServer,
} from '../../../test/app/signInDevice';
import type { Platform } from '../../platform/platform';
import { phoneStorage } from '../../platform/phone/storage';
import { createServices, ServicesProvider } from '../../services';
import { SignInScreen } from './SignInScreen';

const CONTINUE = 'Continue with identity provider';

const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

function show(device: ReturnType<typeof createDevice>) {
  const { platform, comeBack } = device.platformFor();
  const services = createServices({
    ...platform,
    storage: phoneStorage,
    notifications: { clearNotifications: jest.fn() },
  } as unknown as Platform);
  render(
    <ServicesProvider services={services}>
      <SignInScreen />
    </ServicesProvider>,
  );
  return { comeBack, open: platform.signInBrowser.open };
}

test('a phone asks for its server first, and can change it later', async () => {
  scriptServer();
  show(createDevice({}));
  const field = () => screen.findByLabelText('Server address');
  await userEvent.paste(await field(), 'http://home.example.org');
  await press('Connect');
  expect(await screen.findByText(/Use an https address/)).toBeOnTheScreen();
  expect(screen.queryByText(CONTINUE)).toBeNull();

  await userEvent.paste(await field(), 'home.example.org');
  await press('Connect');
  await press('Change server');
  expect(await field()).toHaveDisplayValue('https://home.example.org');
  await press('Cancel');
  expect(screen.getByText('home.example.org')).toBeOnTheScreen();
  expect(screen.getByText(CONTINUE)).toBeOnTheScreen();
});

test('an error and a cancel each show a message and Retry', async () => {
  const { routes } = scriptServer();
  const working = routes['/auth/start'];
  routes['/auth/start'] = () => refusal(502, 'provider_unavailable');
  const { comeBack, open } = show(createDevice());
  await press(CONTINUE);
  expect(
    await screen.findByText('Refused: provider_unavailable'),
  ).toBeOnTheScreen();

  routes['/auth/start'] = working;
  await press('Retry');
  await act(() => comeBack());
  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
  await press('Retry');
  expect(open).toHaveBeenCalledTimes(2);
});

test('Cancel ends a sign-in whose browser never returns', async () => {
  scriptServer();
  show(createDevice());
  await press(CONTINUE);
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
