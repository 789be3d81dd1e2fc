// Shows a way back when what is inside throws. The scanner lives outside React, and goes on.
import { Component } from 'react';

import Button from './Button';
import EmptyState from './EmptyState';
import { t } from '../../locales';
import { goToScan } from '../../services/navigation';

// The error itself is not shown: its text could hold a scan.
export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  leave = () => {
    goToScan();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
      >
        <Button label={t('common.backToScan')} look="filled" onPress={this.leave} />
      </EmptyState>
    );
  }
}

/** For a navigator's `screenLayout`, so that one screen's failure leaves the others alone. */
export const withErrorBoundary = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;
