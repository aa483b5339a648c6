import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/shared/CrashScreen';
import { deleteStoredCache } from '@/services/api/queryPersistence';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly restartApp = (): void => {
    // A cached response that caused the error would cause it again.
    void deleteStoredCache().finally(() => this.setState({ hasError: false }));
  };

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
