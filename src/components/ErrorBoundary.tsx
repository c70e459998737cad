import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import { EmptyState } from './EmptyState';
import { Screen, ScreenNoticeContext } from './Screen';

type Props = PropsWithChildren<{ onError(error: unknown): void }>;

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failed) {
      return this.props.children;
    }
    // It brings its own theme and shows no notice, since either may be what failed.
    return (
      <ThemeProvider appearance="system">
        <ScreenNoticeContext value={null}>
          <Screen title={i18n.t('common.appName')} onBack={false}>
            <EmptyState
              icon="emoticon-confused-outline"
              tone="amber"
              title={i18n.t('common.crash.title')}
              hint={i18n.t('common.crash.hint')}
              action={{
                label: i18n.t('common.retry'),
                onPress: () => this.setState({ failed: false }),
              }}
            />
          </Screen>
        </ScreenNoticeContext>
      </ThemeProvider>
    );
  }
}
