import {Component, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

type State = {failure?: {error: unknown}};

/** A class, because React has no hook that catches render errors. */
export class RenderGuard extends Component<{children: ReactNode}, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown) {
    return {failure: {error}};
  }

  render() {
    const {failure} = this.state;
    return failure ? (
      <FailureScreen {...failure} onRetry={() => this.setState({failure: undefined})} />
    ) : (
      this.props.children
    );
  }
}
