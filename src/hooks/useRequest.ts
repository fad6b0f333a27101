import { useEffect, useState } from 'react';
import { messageOf } from '../api/httpErrors';

interface RequestState<Value> {
  value?: Value;
  error?: string;
}

interface Request<Value> extends RequestState<Value> {
  /** Repeats the request. `value` stays until the response arrives. */
  reload(): void;
}

/** Calls `load` on mount and whenever its identity changes, so memoise it. */
export function useRequest<Value>(load: () => Promise<Value>): Request<Value> {
  const [state, setState] = useState<RequestState<Value>>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setState({ value }),
      error => isCurrent && setState({ error: messageOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  function reload(): void {
    setState(({ value }) => ({ value }));
    setReloadCount(count => count + 1);
  }

  return { ...state, reload };
}
