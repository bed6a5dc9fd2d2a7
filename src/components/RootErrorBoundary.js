import { Component } from 'react';

import { StatusMessage } from './StatusMessage';

/** Replaces a tree that failed to render with a way back; remounting it starts at Search. */
export class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="loss"
        title="This screen could not be shown"
        message="Your portfolios and reports are safe."
        action={{
          label: 'Back to Search',
          icon: 'magnify',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
