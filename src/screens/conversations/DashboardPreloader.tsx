import { useIsFocused } from '@react-navigation/native';
import {
  lazy,
  startTransition,
  Suspense,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from '../../components';
import { PRELOAD_DELAY_MS } from '../../navigation/usePreloadConversation';

const DashboardWarmUp = lazy(async () => ({
  default: (await import('../../dashboard/DashboardWarmUp')).DashboardWarmUp,
}));

/** Renders `DashboardWarmUp` once while the user reads the list, at a priority below input. */
export function DashboardPreloader(): ReactElement {
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<'waiting' | 'active' | 'done'>('waiting');
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setPhase('active')),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <ErrorBoundary>
      <Suspense>
        {isFocused && phase === 'active' && (
          <DashboardWarmUp onComplete={() => setPhase('done')} />
        )}
      </Suspense>
    </ErrorBoundary>
  );
}
