import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { Component, type ContextType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneContext } from '@/hooks/use-services';
import { EmptyState } from './empty-state';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IconAlertCircle}
      accent="danger"
      title={t('loadFailed')}
      text={t('loadFailedHint')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

interface CrashGuardProps {
  /** Surrounds the notice, as with a header that leads back. */
  frame?: (notice: ReactElement) => ReactElement;
  children: ReactNode;
}

/** An error while drawing would otherwise end the process, and a call along with it. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  static override contextType = PhoneContext;
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof PhoneContext>)?.log.failure('drawing a screen')(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const notice = <Crashed onRetry={() => this.setState({ crashed: false })} />;
    return this.props.frame?.(notice) ?? notice;
  }
}
