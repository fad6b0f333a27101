import { Component, type ReactElement, type ReactNode } from 'react';
import { EmptyState, Screen } from '../components';
import { usePlatform } from '../platform/platform';

/** Keeps a fault in one screen from taking the rest of the app with it. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? (
      <Failure onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Failure({ onRetry }: { onRetry: () => void }): ReactElement {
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
