import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';
import { reportError } from '../../services';

interface ErrorBoundaryProps {
  /** Discards whatever may have caused the error, before `children` are mounted again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    reportError('Rendering failed', error);
  }

  private resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="What you saved is safe, including changes that are waiting to be sent."
          action={{ label: 'Back to start', onPress: this.resetError }}
        />
      </Screen>
    );
  }
}
