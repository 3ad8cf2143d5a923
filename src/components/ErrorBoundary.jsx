import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a screen that threw while rendering. Its button calls `onReset`, then renders `children` again. */
export default class ErrorBoundary extends Component {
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
      <Screen>
        <EmptyState
          icon="construct"
          tone="warning"
          title="This screen hit a snag"
          message="Your saved records are safe on this phone."
        >
          <Button label={this.props.resetLabel} onPress={this.resetError} />
        </EmptyState>
      </Screen>
    );
  }
}
