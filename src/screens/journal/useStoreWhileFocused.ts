import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StoreApi } from 'zustand';

/** Like `useStore`, but a covered screen keeps its last state and does not re-render. */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(next => setState(next));
    }, [store]),
  );
  return state;
}
