import { Button, Screen, StateMessage } from '@homebell/ui';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

/** Catches an error in drawing, which would otherwise close the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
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
          <Button label={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
        </StateMessage>
      </Screen>
    );
  }
}
