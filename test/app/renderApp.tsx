import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Dimensions } from 'react-native';
import { createApp } from '../../App';
import type { Platform } from '../../src/platform/platform';
import { settle } from './renderConversation';

export function resizeWindow(width: number, height: number): Promise<void> {
  const window = { width, height, scale: 2, fontScale: 1 };
  return settle(() => Dimensions.set({ window, screen: window }));
}

/** Renders the whole app in a 390 × 844 dp window. Requires Jest's fake timers. */
export function renderApp(platform: Platform): Promise<void> {
  return mountApp(createApp(platform));
}

/** Mounting the same `App` again simulates a recreated Android activity. */
export async function mountApp(App: ComponentType): Promise<void> {
  await resizeWindow(390, 844);
  render(<App />);
  // The first flush restores the session; the second loads the lazy screen.
  await settle();
  await settle();
}
