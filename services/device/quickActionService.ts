import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { QUICK_ACTIONS } from '../../constants/quickActions';
import { takeLaunchShortcutId } from '../../modules/ios-support';
import { createQuickActionEmitter } from '../quickActionEmitter';
import type { QuickActionService } from '../quickActionService';

const emitter = createQuickActionEmitter();

/** Ignores an unknown `shortcutId`, which a shortcut pinned by another app version can carry. */
function handleShortcut(shortcutId: string | null): void {
  const action = QUICK_ACTIONS.find(({ id }) => id === shortcutId);
  if (action) emitter.emit(action.id);
}

async function registerActions(): Promise<void> {
  const items = QUICK_ACTIONS.map(({ id, title, iosIcon, androidIcon }) => ({
    id,
    title,
    icon: Platform.OS === 'ios' ? iosIcon : androidIcon,
  }));
  try {
    await QuickActions.setItems(items);
  } catch {
    // Android rejects while no activity exists. The next launch registers the shortcuts again.
  }
}

// Listening starts with the bundle: a shortcut can arrive while the lock screen is all that is mounted.
QuickActions.addListener(({ id }) => handleShortcut(id));
if (QuickActions.initial) handleShortcut(QuickActions.initial.id);
else takeLaunchShortcutId().then(handleShortcut);

export const quickActionService: QuickActionService = {
  registerActions,
  subscribe: emitter.subscribe,
};
