import type { ReactNode } from 'react';

import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from './Screen';

/** Keeps a screen that throws from taking the app down with it. */
export class ScreenBoundary extends Component<{ pushed: boolean; children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Hindcast" pushed={this.props.pushed}>
        <EmptyState
          icon={faTriangleExclamation}
          title="This screen could not be shown"
          message="Your saved runs and your rule are unharmed, and the rest of the app still works."
          action={{ label: 'Try again', run: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
