import { Component } from 'react';

import { logger } from '@/utils/logger';

import { FailureScreen } from './FailureScreen';

/** Remounts the screens after a render error. The services live outside it, so the outbox keeps sending meanwhile. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    logger.error('Render failed:', error.message, componentStack);
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your work is saved on this phone and will still reach the office."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
