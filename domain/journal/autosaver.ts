export type SaveState =
  { status: 'unchanged' | 'pending' | 'saved' } | { status: 'failed'; error: unknown };

export type Autosaver<Value> = {
  /** Saves `value`, or a later one, within `AUTOSAVE_INTERVAL_MS`. */
  scheduleSave(value: Value): void;
  /** Saves the unsaved value now, if there is one. Resolves to false if that fails. */
  flushChanges(): Promise<boolean>;
  discardChanges(): void;
  getState(): SaveState;
  subscribe(listener: () => void): () => void;
};

const AUTOSAVE_INTERVAL_MS = 1500;

/**
 * The state lives outside React, so that only its subscribers re-render. Calls of `saveValue` must
 * settle in call order, as tasks of the database queue do.
 */
export function createAutosaver<Value extends object>(
  saveValue: (value: Value) => Promise<unknown>,
): Autosaver<Value> {
  const listeners = new Set<() => void>();
  let state: SaveState = { status: 'unchanged' };
  let unsavedValue: Value | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: SaveState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function flushChanges(): Promise<boolean> {
    cancelTimer();
    const value = unsavedValue;
    if (value === null) return true;
    try {
      await saveValue(value);
    } catch (error) {
      // An overlapping flush saved the value, or it was discarded, so there is nothing to retry.
      if (unsavedValue === null) return true;
      setState({ status: 'failed', error });
      return false;
    }
    if (unsavedValue === value) unsavedValue = null;
    setState({ status: unsavedValue === null ? 'saved' : 'pending' });
    return true;
  }

  return {
    flushChanges,
    scheduleSave(value) {
      unsavedValue = value;
      timer ??= setTimeout(flushChanges, AUTOSAVE_INTERVAL_MS);
      if (!hasUnsavedChanges(state)) setState({ status: 'pending' });
    },
    discardChanges() {
      cancelTimer();
      unsavedValue = null;
      setState({ status: 'unchanged' });
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function hasUnsavedChanges({ status }: SaveState): boolean {
  return status === 'pending' || status === 'failed';
}
