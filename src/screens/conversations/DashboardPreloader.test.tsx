import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { settle } from '../../../test/app/renderConversation';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';
import { DashboardWarmUp } from '../../dashboard/DashboardWarmUp';
import { PRELOAD_DELAY_MS } from '../../navigation/usePreloadConversation';

jest.useFakeTimers();

const queryDashboard = () =>
  screen.queryByTestId('dashboard', { includeHiddenElements: true });

beforeEach(async () => {
  await renderApp(await signedInPlatform(startScriptedServer()));
  await settle(undefined, PRELOAD_DELAY_MS);
});

test('the warm-up dashboard is hidden from screen readers', () => {
  expect(
    isHiddenFromAccessibility(
      screen.getByTestId('dashboard', { includeHiddenElements: true }),
    ),
  ).toBe(true);
});

test('the warm-up dashboard unmounts after its layout', async () => {
  const container = screen.UNSAFE_getByType(DashboardWarmUp).children[0];
  await settle(() => fireEvent(container, 'layout'));
  expect(queryDashboard()).toBeNull();
});
