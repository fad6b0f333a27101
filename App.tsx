import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from './src/components/keyboard';
import { Root } from './src/navigation/Root';
import { PlatformContext, type Platform } from './src/platform/platform';
import { createServices, ServicesProvider } from './src/services';
import {
  createPreferences,
  PreferencesContext,
} from './src/stores/preferences';

/** Builds the services once, for the device that an entry point hands in. */
export function createApp(platform: Platform): ComponentType {
  const services = createServices(platform);
  const preferences = createPreferences(platform.storage);

  return function App(): ReactElement {
    return (
      <PlatformContext value={platform}>
        <ServicesProvider services={services}>
          <PreferencesContext value={preferences}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <Root />
              </KeyboardProvider>
            </SafeAreaProvider>
          </PreferencesContext>
        </ServicesProvider>
      </PlatformContext>
    );
  };
}
