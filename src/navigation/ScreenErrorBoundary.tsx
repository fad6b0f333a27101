import type { ReactElement, ReactNode } from 'react';
import { EmptyState, ErrorBoundary, Screen } from '../components';
import { usePlatform } from '../platform/platform';

/** Confines a render error to one screen. */
export function ScreenErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary renderFallback={retry => <ErrorScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { reload = onRetry } = usePlatform();
  return (
    <Screen title="Something went wrong" scroll>
      <EmptyState
        icon="warning-outline"
        title="This screen couldn't be shown"
        message="Your conversations are safe on your server."
        action={{ label: 'Try again', onPress: reload }}
      />
    </Screen>
  );
}
