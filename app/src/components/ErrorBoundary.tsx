import { Component, type ReactNode } from 'react';
import { t } from '../i18n';
import Box from './Box';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  /** Puts away whatever might fail again, before the screens are drawn afresh. */
  onRetry: () => void;
  children: ReactNode;
}

/** Stands in for screens that failed to draw. The queue lives outside them, so it goes on sending. */
export default class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Box role="alert" className="flex-1 justify-center bg-page">
        <EmptyState icon="alert-circle-outline" title={t('drawFailed')} detail={t('drawFailedDetail')}>
          <Button label={t('tryAgain')} onPress={this.retry} />
        </EmptyState>
      </Box>
    );
  }
}
