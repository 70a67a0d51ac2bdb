import type { ReactNode } from 'react';

import { formatLongDate } from '../../domain/formatting';
import { formatEntryTitle } from '../../domain/journal/formatEntryDate';
import type { LocalDate } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { AutosaveGuard } from './AutosaveGuard';
import { EntryForm } from './EntryForm';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SaveIndicator } from './SaveIndicator';
import { UnavailableDateScreen } from './UnavailableDateScreen';
import { useEntryDraft } from './useEntryDraft';

type Props = {
  date: LocalDate;
  /** The person to attach, whose note gets the focus. */
  personId?: string;
};

export function EntryScreen({ date, personId }: Props): ReactNode {
  const today = useToday();
  const draft = useEntryDraft(date);
  const { loadStatus, isEmpty, autosaver, reloadContent } = draft;

  // An existing entry can be dated after today if it was written in a later time zone.
  if (date > today && loadStatus === 'notFound' && isEmpty) {
    return (
      <UnavailableDateScreen
        title="Still to come"
        message={`${formatLongDate(date)} isn’t here yet. You can write about today or any day before it.`}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={formatEntryTitle(date, today)}>
        {!isEmpty && <SaveIndicator autosaver={autosaver} />}
      </ScreenHeader>
      <SaveFailureBanner autosaver={autosaver} />
      <ScreenScrollView>
        {loadStatus === 'loading' || loadStatus === 'failed' ? (
          <QueryFallback query={{ isError: loadStatus === 'failed', refetch: reloadContent }} />
        ) : (
          <EntryForm draft={draft} personId={personId} />
        )}
      </ScreenScrollView>
      <AutosaveGuard autosaver={autosaver} />
    </Screen>
  );
}
