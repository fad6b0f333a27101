import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal as NativeModal } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { usePresentationRetry } from './modalTransitions';

type ModalQueue = StoreApi<{ modalIds: string[] }>;

function createModalQueue(): ModalQueue {
  return createStore(() => ({ modalIds: [] as string[] }));
}

const ModalQueueContext = createContext(createModalQueue());

/** Enqueues the caller while it is mounted. */
function useIsFirstInQueue(): boolean {
  const id = useId();
  const queue = useContext(ModalQueueContext);
  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, id] }));
    return () =>
      queue.setState(({ modalIds }) => ({
        modalIds: modalIds.filter(otherId => otherId !== id),
      }));
  }, [queue, id]);
  return useStore(queue, ({ modalIds }) => modalIds[0] === id);
}

interface ModalProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape and for Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent, edge-to-edge modal. iOS drops a modal that is presented while
 * a sibling is open, so siblings queue. A modal nested in `children` opens at once.
 */
export function Modal(props: ModalProps): ReactElement | null {
  return useIsFirstInQueue() ? <PresentedModal {...props} /> : null;
}

function PresentedModal({
  label,
  onRequestClose,
  children,
}: ModalProps): ReactElement {
  const [nestedQueue] = useState(createModalQueue);
  const { attemptIndex, onShow } = usePresentationRetry();
  return (
    <NativeModal
      key={attemptIndex}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>
    </NativeModal>
  );
}
