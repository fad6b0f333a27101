import { useState } from 'react';
import { messageOf } from '../api/httpErrors';

interface Attempt {
  busy: boolean;
  /** Why the last try failed, in words for the user. */
  error?: string;
  run(work: () => Promise<void>): Promise<void>;
}

/** The state of a request that a form or a button makes, one at a time. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<Omit<Attempt, 'run'>>({ busy: false });
  return {
    ...state,
    async run(work) {
      if (!state.busy) {
        setState({ busy: true });
        const error = await work().then(() => undefined, messageOf);
        setState({ busy: false, error });
      }
    },
  };
}
