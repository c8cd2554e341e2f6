import { Component, type ReactNode } from 'react';

import { FailureScreen } from './startup-screens';

/** Catches a render error. Trying again remounts `children` on the same open notebook. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still in your notebook."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
