import { Component } from 'react';

import CrashNotice from './CrashNotice';

/** Passes a rendering error to `onError`, and offers to mount `children` again. The store and its queue keep running. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
