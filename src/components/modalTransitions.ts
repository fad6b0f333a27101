// UIKit silently ignores a presentation or dismissal that overlaps another one.

import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Several frames. Modals are not animated natively, and an unmounted one emits no `onDismiss`. */
export const MODAL_DISMISSAL_MS = 100;
export const PRESENTATION_TIMEOUT_MS = 1000;

/** Await it after closing a modal, before presenting a system picker or closing the parent modal. */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, MODAL_DISMISSAL_MS));
  }
}

interface PresentationRetry {
  /** The native modal's `key`. */
  attemptIndex: number;
  onShow(): void;
}

/** Remounts an iOS modal until `onShow` fires, as it does not while a picker or share sheet is open. */
export function usePresentationRetry(): PresentationRetry {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isPending, setIsPending] = useState(Platform.OS === 'ios');
  useEffect(() => {
    if (isPending) {
      const timer = setInterval(
        () => setAttemptIndex(index => index + 1),
        PRESENTATION_TIMEOUT_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isPending]);
  return { attemptIndex, onShow: () => setIsPending(false) };
}
