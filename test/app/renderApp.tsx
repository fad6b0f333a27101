import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createApp } from '../../App';
import type { Platform } from '../../src/platform/platform';
import { settle } from './renderConversation';

export function resizeWindow(width: number, height: number): Promise<void> {
  const window = { width, height, scale: 2, fontScale: 1 };
  return settle(() => Dimensions.set({ window, screen: window }));
}

/** Renders the whole app in a 390 × 844 dp window. Requires Jest's fake timers. */
export async function renderApp(platform: Platform): Promise<void> {
  const App = createApp(platform);
  await resizeWindow(390, 844);
  render(<App />);
  // The first flush restores the session; the second loads the lazy screen.
  await settle();
  await settle();
}
