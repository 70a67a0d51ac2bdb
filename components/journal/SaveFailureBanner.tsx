import { useEffect, type ReactNode } from 'react';

import type { Autosaver } from '../../domain/journal/autosaver';
import { WriteErrorBanner } from '../ui/WriteErrorBanner';
import { useSaveState } from './useSaveState';

type Props = { autosaver: Autosaver<unknown> };

const RETRY_DELAY_MS = 5000;

/** Shows a failed save and retries it until it succeeds. */
export function SaveFailureBanner({ autosaver }: Props): ReactNode {
  const state = useSaveState(autosaver);

  useEffect(() => {
    if (state.status !== 'failed') return undefined;
    const timer = setTimeout(autosaver.flushChanges, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, autosaver]);

  if (state.status !== 'failed') return null;
  return <WriteErrorBanner error={state.error} onRetry={autosaver.flushChanges} />;
}
