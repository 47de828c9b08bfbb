import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface Props {
  /** The way out, when there is a screen to go back to. */
  onLeave?: () => void;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    const { onLeave, children } = this.props;
    if (!this.state.hasCrashed) return children;
    const retry = { label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <EmptyState
        icon="construct-outline"
        title="This screen has stopped"
        hint="All that you have sent or saved is safe. If it happens again, tell IT support."
        action={onLeave ? { label: 'Go back', onPress: onLeave } : retry}
      />
    );
  }
}
