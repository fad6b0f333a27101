import type { Platform } from '../../src/platform/platform';
import { createServices } from '../../src/services';

/** Opens the app's data layer, without screens. Needs Jest's fake timers. */
export async function startServices(platform: Platform) {
  const services = createServices(platform);
  const quit = services.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services.current.getState(), current: services.current, quit };
}
