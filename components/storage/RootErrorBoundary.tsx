import { Component, type ReactNode } from 'react';

import { ExportButton } from '../backup/ExportButton';
import { Button } from '../ui/Button';
import { BlockingErrorScreen } from './BlockingErrorScreen';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Catches a render error of any screen. It offers an export, so it belongs inside the app lock. */
export class RootErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <BlockingErrorScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone. If this keeps happening, export a backup to keep it safe."
      >
        <Button label="Reopen Kithmap" onPress={() => this.setState({ hasError: false })} />
        <ExportButton label="Export backup" />
      </BlockingErrorScreen>
    );
  }
}
