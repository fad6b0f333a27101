import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services';
import { useOnline } from '../../stores/hooks';
import { UNOPENED, type Thread } from '../../stores/thread';

/** Fetched again after a reconnection, and when sync says that it has changed. */
export function useThread(id?: string, updatedAt?: string): Thread {
  const { threads } = useServices();
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (id && focused) {
      void threads.refreshThread(id);
    }
  }, [threads, id, focused, online, updatedAt]);
  return useStore(threads.store, held => (id && held[id]) || UNOPENED);
}
