import type { Scenario } from './scenario';

export const contactScenarios: Record<string, Scenario> = {};
