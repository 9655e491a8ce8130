import { Button, Screen, StateMessage } from '@homebell/ui';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { queryClient } from '../common/session/session.ts';

/** Catches an error in drawing, which would otherwise close the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  /** A stored reply may be the cause, and would be again, before it could be read afresh. */
  private retry(): void {
    if (onlineManager.isOnline()) queryClient.removeQueries();
    this.setState({ crashed: false });
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={() => this.retry()} />
        </StateMessage>
      </Screen>
    );
  }
}
