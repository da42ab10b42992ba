import { Component, type ReactNode } from 'react';

import CrashPage from './CrashPage';

type Props = { onCrash: (error: unknown) => void; children: ReactNode };
type State = { hasCrashed: boolean };

class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

export default CrashBoundary;
