import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. Retry mounts it again, which reloads the store. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // An error in the first render would otherwise leave the splash screen over the Retry button.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen reason="crashed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
