import {Component, type ReactNode} from 'react';
import {logError} from '../../entities/DiagnosticLog';
import {i18n} from '../../shared/config/i18n';
import {ActionButton, EmptyState, ScreenFrame, ScrollBody} from '../../shared/ui';
import type {Runtime} from '../createRuntime';

interface BoundaryProps {
  runtime: Runtime;
  children: ReactNode;
}

interface BoundaryState {
  hasFailed: boolean;
}

/** Its fallback is opaque, so a failed wall still covers the guarded app and offers a way out. */
export class RenderErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = {hasFailed: false};

  static getDerivedStateFromError(): BoundaryState {
    return {hasFailed: true};
  }

  componentDidCatch(error: Error): void {
    this.props.runtime.store.dispatch(logError('renderFailed', error));
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const {bridge} = this.props.runtime.services;
    return (
      <ScreenFrame>
        <ScrollBody>
          <EmptyState
            icon="alert-outline"
            tone="warning"
            title={i18n.t('common.renderError.title')}
            body={i18n.t('common.renderError.body')}>
            <ActionButton
              label={i18n.t('common.retry')}
              onPress={() => this.setState({hasFailed: false})}
            />
            <ActionButton
              kind="outline"
              label={i18n.t('wall.leaveToLauncher')}
              onPress={() => bridge.openLauncher()}
            />
          </EmptyState>
        </ScrollBody>
      </ScreenFrame>
    );
  }
}
