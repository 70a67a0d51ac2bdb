import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { createContext, useMemo, type ReactNode } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Toast, type ToastAction } from './Toast';

type Props = { children: ReactNode };

type ToastControls = {
  /** Replaces the current toast. */
  showToast(message: string, action?: ToastAction): void;
  hideToast(): void;
};

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

const ToastContext = createContext<ToastControls | null>(null);

/** `Toast` animates itself, so the library's two animation wrappers only render their children. */
function PassThrough({ children }: Props): ReactNode {
  return children;
}

const useToastQueue = createToastHook(PassThrough, PassThrough);

export function ToastHost({ children }: Props): ReactNode {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastControlsProvider>{children}</ToastControlsProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}

/** The library's own context changes with every toast and would re-render each consumer. */
function ToastControlsProvider({ children }: Props): ReactNode {
  const { show, closeAll } = useToastQueue();
  const controls = useMemo<ToastControls>(
    () => ({
      hideToast: closeAll,
      showToast(message, action) {
        const closingAction = action && {
          label: action.label,
          onPress() {
            closeAll();
            return action.onPress();
          },
        };
        closeAll();
        show({
          placement: 'top',
          duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
          render: () => <Toast message={message} action={closingAction} />,
        });
      },
    }),
    [show, closeAll],
  );
  return <ToastContext value={controls}>{children}</ToastContext>;
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastHost');
}
