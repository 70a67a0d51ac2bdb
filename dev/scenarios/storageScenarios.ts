import type { Scenario } from './scenario';

export const storageScenarios: Record<string, Scenario> = {};
