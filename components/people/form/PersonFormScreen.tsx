import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';

import { EMPTY_PERSON_PROFILE } from '../../../domain/people/personProfile';
import { useListFieldDefsQuery } from '../../../store/fieldApi';
import { useGetPersonProfileQuery } from '../../../store/personApi';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PersonNotFoundScreen } from '../PersonNotFoundScreen';
import { PersonForm } from './PersonForm';

/** `personId` is null for a new person. */
type Props = { personId: string | null; shouldFocusNotes?: boolean };

export function PersonFormScreen({ personId, shouldFocusNotes = false }: Props): ReactNode {
  const profileQuery = useGetPersonProfileQuery(personId ?? skipToken);
  const fieldDefsQuery = useListFieldDefsQuery();
  const [resetCount, setResetCount] = useState(0);
  const profile = personId === null ? EMPTY_PERSON_PROFILE : profileQuery.data;
  const title = personId === null ? 'New person' : 'Edit person';

  if (profile === null) return <PersonNotFoundScreen />;
  if (profile === undefined || fieldDefsQuery.data === undefined) {
    return (
      <Screen>
        <ScreenHeader title={title} dismissKind="close" />
        <QueryFallback query={profileQuery.isError ? profileQuery : fieldDefsQuery} />
      </Screen>
    );
  }

  return (
    <PersonForm
      key={resetCount}
      title={title}
      personId={personId}
      profile={profile}
      fieldDefs={fieldDefsQuery.data}
      shouldFocusNotes={shouldFocusNotes}
      onReset={() => setResetCount(resetCount + 1)}
    />
  );
}
