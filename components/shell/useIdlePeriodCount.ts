import { startTransition, useEffect, useState } from 'react';

/** Counts the JavaScript thread's idle periods up to `maxCount`. Input interrupts each render. */
export function useIdlePeriodCount(maxCount: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count >= maxCount) return undefined;
    const callbackId = requestIdleCallback(() => startTransition(() => setCount(count + 1)));
    return () => cancelIdleCallback(callbackId);
  }, [count, maxCount]);

  return count;
}
