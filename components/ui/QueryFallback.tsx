import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

type Props = { query: { isError: boolean; refetch(): unknown } };

/** Stands in for the content of a query that has no data: it is loading, or it failed. */
export function QueryFallback({ query }: Props): ReactNode {
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This couldn’t be loaded"
      message="Nothing was changed or deleted."
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
