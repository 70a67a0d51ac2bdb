import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type Props = { onClearSearch(): void };

export function NoMatchingCategories({ onClearSearch }: Props): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing by that name"
      message="Check the spelling, or try fewer letters."
    >
      <Button variant="secondary" label="Show all" onPress={onClearSearch} />
    </EmptyState>
  );
}
