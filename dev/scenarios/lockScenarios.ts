import type { Scenario } from './scenario';

export const lockScenarios: Record<string, Scenario> = {};
