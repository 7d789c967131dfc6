import {Component, type ReactNode} from 'react';

type Props = {onFailure: (error: unknown) => void; children: ReactNode};

/** A class, because React has no hook that catches render errors. */
export class RenderGuard extends Component<Props, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onFailure(error);
  }

  render() {
    return !this.state.hasFailed && this.props.children;
  }
}
