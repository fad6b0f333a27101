import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retry` renders `children` again. */
  renderFallback?: (retry: () => void) => ReactNode;
  onError?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render and lazy-load errors in `children`. React supports this only in classes. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback?.(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
