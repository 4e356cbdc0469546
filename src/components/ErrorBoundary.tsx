import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n';

import { Screen } from './Screen';
import { ScreenState } from './ScreenState';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ScreenState
          icon="alert-circle-outline"
          title={i18n.t('errors.crashTitle')}
          message={i18n.t('errors.crashMessage')}
          action={{
            label: i18n.t('common.tryAgain'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
