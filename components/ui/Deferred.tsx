import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Mounts `children` in a background render. Use it for content below the first screenful. */
export function Deferred({ children }: Props): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
