import {Component, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

/** A class, because React has no hook that catches render errors. */
export class RenderGuard extends Component<{children: ReactNode}, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen fault="render" onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
