import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type ScreenLoader = () => Promise<(props: never) => ReactNode>;

export type LazyScreen = ComponentType & {
  /** Loads the screen, so that its first render is synchronous. */
  preload(): Promise<ComponentType>;
};

/** Loads a screen on first use. React.lazy would throttle its first render by 300 ms. */
export function createLazyScreen(loadScreen: ScreenLoader): LazyScreen {
  let loadedScreen: ComponentType | undefined;

  async function preload(): Promise<ComponentType> {
    loadedScreen = (await loadScreen()) as ComponentType;
    return loadedScreen;
  }

  function LazyComponent(props: object): ReactNode {
    const [Screen, setScreen] = useState(() => loadedScreen);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!Screen) {
        preload().then(screen => setScreen(() => screen), setError);
      }
    }, [Screen]);

    if (error) {
      throw error;
    }
    return Screen && <Screen {...props} />;
  }

  return Object.assign(LazyComponent, { preload });
}
