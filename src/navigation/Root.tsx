import { useEffect, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { useStore } from 'zustand';
import { ToastHost } from '../components';
import { usePlatform } from '../platform/platform';
import { DeletionStatusScreen } from '../screens/account/DeletionStatusScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useServices } from '../services';
import { usePreferences } from '../stores/preferences';
import { ThemeProvider } from '../theme';
import { Navigator } from './Navigator';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Applies the chosen look, and shows Sign-in or the signed-in app. */
export function Root(): ReactElement | null {
  const platform = usePlatform();
  const { session } = useServices();
  const starting = useStore(session, ({ status }) => status === 'starting');
  const userId = useStore(session, ({ account }) => account?.userId);
  const { appearance, restored } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => platform.setAppearance(appearance), [platform, appearance]);
  // A browser doesn't announce a new font size, so read it again at each resize.
  useWindowDimensions();

  if (starting || !restored) {
    return null;
  }
  return (
    <ThemeProvider
      scheme={appearance === 'system' ? systemScheme : appearance}
      textScale={platform.textScale()}
    >
      <ScreenErrorBoundary key={userId}>
        {userId ? <SignedInApp /> : <SignInScreen />}
      </ScreenErrorBoundary>
      <ToastHost />
      <SystemBars style="auto" />
    </ThemeProvider>
  );
}

function SignedInApp(): ReactElement {
  const { deletionStatus = 'none' } = useStore(useServices().deletion.store);
  return deletionStatus === 'none' ? <Navigator /> : <DeletionStatusScreen />;
}
