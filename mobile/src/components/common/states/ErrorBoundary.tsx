import { Component, type ReactNode } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Column } from '../base/Layout';
import { Screen } from '../frame/Screen';
import { ErrorState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <Column flex justify="center">
          <ErrorState
            title={kitStrings.crashTitle}
            message={kitStrings.crashHint}
            onRetry={() => this.setState({ crashed: false })}
          />
        </Column>
      </Screen>
    );
  }
}
