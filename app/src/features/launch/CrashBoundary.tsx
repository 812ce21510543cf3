import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen.tsx';

interface CrashBoundaryProps {
  renderContent: (hasRecovered: boolean) => ReactNode;
}

/** Catches a screen that throws. The runtime lives above it, so the library stays open. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.renderContent(this.state.hasRecovered);
    return (
      <FailureScreen
        kind="crash"
        onRetry={() => this.setState({ hasError: false, hasRecovered: true })}
      />
    );
  }
}
