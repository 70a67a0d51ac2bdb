import type { ReactNode } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import type { PersonSearch } from './usePersonSearch';

type Props = { search: PersonSearch; canCreate: boolean };

export function PickerEmptyState({ search, canCreate }: Props): ReactNode {
  if (search.isError) return <QueryFallback query={search} />;
  if (search.terms.length > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No one matches"
        message={
          canCreate
            ? 'Add them below, or try part of a name.'
            : 'Try part of a name, a group, a tag, or a word from your notes.'
        }
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No one to choose yet"
      message={
        canCreate ? 'Type a name below to add someone.' : 'Add more people, then come back here.'
      }
    />
  );
}
