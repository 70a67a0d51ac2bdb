import type { QuickActionService } from '../quickActionService';

export const quickActionService: QuickActionService = {};
