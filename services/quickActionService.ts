import type { QuickActionId } from '../constants/quickActions';

export type QuickActionListener = (actionId: QuickActionId) => void;

export type QuickActionService = {
  /** Adds the shortcuts to the app's home-screen icon. */
  registerActions(): Promise<void>;
  /**
   * Sets the one listener and returns a function that removes it. The last action chosen while
   * there was no listener, such as the one that launched the app, is delivered at once.
   */
  subscribe(listener: QuickActionListener): () => void;
};
