import {
  createQuickActionEmitter,
  type QuickActionEmitter,
} from '../../services/quickActionEmitter';
import type { QuickActionService } from '../../services/quickActionService';

/** `emit` stands in for choosing a shortcut; before the app renders, for a cold start. */
export type FakeQuickActionService = QuickActionService &
  QuickActionEmitter & { isRegistered: boolean };

export function createFakeQuickActionService(): FakeQuickActionService {
  const fake: FakeQuickActionService = {
    ...createQuickActionEmitter(),
    isRegistered: false,
    async registerActions() {
      fake.isRegistered = true;
    },
  };
  return fake;
}
