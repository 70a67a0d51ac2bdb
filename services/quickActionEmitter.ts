import type { QuickActionId } from '../constants/quickActions';
import type { QuickActionListener, QuickActionService } from './quickActionService';

export type QuickActionEmitter = Pick<QuickActionService, 'subscribe'> & {
  emit(actionId: QuickActionId): void;
};

/** Delivers each action once, and buffers the last one while there is no listener. */
export function createQuickActionEmitter(): QuickActionEmitter {
  let listener: QuickActionListener | null = null;
  let pendingActionId: QuickActionId | null = null;

  function flushPendingAction(): void {
    if (listener === null || pendingActionId === null) return;
    const actionId = pendingActionId;
    pendingActionId = null;
    listener(actionId);
  }

  return {
    emit(actionId) {
      pendingActionId = actionId;
      flushPendingAction();
    },
    subscribe(nextListener) {
      listener = nextListener;
      flushPendingAction();
      return () => {
        listener = null;
      };
    },
  };
}
