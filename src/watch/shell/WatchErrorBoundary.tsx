import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WatchPrompt } from '../components/WatchPrompt';

interface BoundaryState {
  hasCrashed: boolean;
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <WatchPrompt
      icon="alert-circle-outline"
      tone="error"
      title={t('watch.crash.title')}
      hint={t('watch.crash.hint')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

export class WatchErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
