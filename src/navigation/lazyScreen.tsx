import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type ScreenLoader = () => Promise<(props: never) => ReactNode>;

/** Loads a screen on first use. React.lazy would leave it blank for 300 ms, however soon it came. */
export function lazyScreen(load: ScreenLoader): ComponentType {
  let loaded: ComponentType | undefined;

  return function LazyScreen(props: object): ReactNode {
    const [Screen, setScreen] = useState(() => loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!Screen) {
        load().then(screen => {
          loaded = screen as ComponentType;
          setScreen(() => loaded);
        }, setFailure);
      }
    }, [Screen]);

    if (failure) {
      throw failure;
    }
    return Screen && <Screen {...props} />;
  };
}
