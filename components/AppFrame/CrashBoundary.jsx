import { Component } from 'react';
import { FullScreenMessage } from './FullScreenMessage';

/** An error boundary. `onReset` runs before the children are rendered again. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenMessage
        title="Something went wrong"
        message="Everything you have saved is safe, and will still be sent."
        onRetry={this.resetError}
      />
    );
  }
}
