import type { ReactNode } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { clearMapFilter } from '../../store/mapFilter';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

export function NoMatchesState(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ScrollBody>
      <EmptyState
        icon="options-outline"
        title="No one matches"
        message="Nobody on your map fits this filter. Choose another, or see everyone."
      >
        <Button
          variant="secondary"
          label="Show everyone"
          onPress={() => dispatch(clearMapFilter())}
        />
      </EmptyState>
    </ScrollBody>
  );
}
