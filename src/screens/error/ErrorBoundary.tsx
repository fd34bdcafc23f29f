import { Component, type ReactNode } from 'react';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render. The stores are outside it, so they keep the user's work. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state: { errorText: string | null } = { errorText: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundary['state'] {
    return { errorText: String(error) };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    const { errorText } = this.state;
    if (errorText === null) return this.props.children;
    return <ErrorScreen errorText={errorText} onReset={() => this.setState({ errorText: null })} />;
  }
}
