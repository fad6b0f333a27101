import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext } from '../../src/platform/platform';
import '../../web/page';
import { webPlatform } from '../../web/platform';
import { Gallery } from './Gallery';

createRoot(document.getElementById('root') as HTMLElement).render(
  <PlatformContext value={webPlatform}>
    <SafeAreaProvider>
      <Gallery />
    </SafeAreaProvider>
  </PlatformContext>,
);
