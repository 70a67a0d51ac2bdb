import type { QuickActionService } from '../../services/quickActionService';

export type FakeQuickActionService = QuickActionService;

export function createFakeQuickActionService(): FakeQuickActionService {
  return {};
}
