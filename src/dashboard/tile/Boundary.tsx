import { Component, type ReactNode } from 'react';

interface BoundaryProps {
  fallback?: ReactNode;
  onError?: () => void;
  children: ReactNode;
}

/** Keeps a failure to load or draw inside one tile. React offers this only to classes. */
export class Boundary extends Component<BoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
