export type QuickActionService = object;
