import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { formatCount, formatShortDate } from '../../domain/formatting';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useToday } from '../../hooks/useToday';
import { useGetLatestEntryExcerptQuery } from '../../store/entryExcerptApi';
import { openEntry } from '../journal/openEntry';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

type Props = { personId: string; numberOfLines?: number };

const TITLE = 'Last discussed';

/** Shows what the journal last says about a person, and opens that entry. */
export function LastDiscussed(props: Props): ReactNode {
  // A query hook keeps its previous data while it loads, which would be another person's text.
  return <LatestExcerpt key={props.personId} {...props} />;
}

function LatestExcerpt({ personId, numberOfLines = 6 }: Props): ReactNode {
  const today = useToday();
  // Beneath the entry editor, every autosave would otherwise run the query again.
  const isScreenFocused = useIsScreenFocused();
  const query = useGetLatestEntryExcerptQuery(isScreenFocused ? personId : skipToken);
  const excerpt = query.data;

  if (query.isError) {
    return (
      <Touchable onPress={query.refetch}>
        <Section title={TITLE}>
          <MessageWithAction message="This couldn’t be loaded." actionLabel="Try again" />
        </Section>
      </Touchable>
    );
  }
  if (!excerpt) {
    return (
      <Section title={TITLE}>
        <AppText color={colors.textSecondary}>
          {excerpt === null ? 'Nothing yet. Add them to a journal entry when you meet.' : '\u00a0'}
        </AppText>
      </Section>
    );
  }

  return (
    <Touchable accessibilityHint="Opens the journal entry" onPress={() => openEntry(excerpt.date)}>
      <Section title={TITLE} hint={formatShortDate(excerpt.date, today)}>
        {excerpt.text === null ? (
          <MessageWithAction
            message={describeEmptyExcerpt(excerpt.otherAttendeeCount)}
            actionLabel="Open the entry"
          />
        ) : (
          <AppText numberOfLines={numberOfLines}>{excerpt.text}</AppText>
        )}
      </Section>
    </Touchable>
  );
}

function describeEmptyExcerpt(otherAttendeeCount: number): string {
  if (otherAttendeeCount === 0) return 'You met, but nothing is written down yet.';
  return `You met along with ${formatCount(otherAttendeeCount, 'other')}, and there’s no note of their own.`;
}

function MessageWithAction({
  message,
  actionLabel,
}: {
  message: string;
  actionLabel: string;
}): ReactNode {
  return (
    <AppText color={colors.textSecondary}>
      {message} <AppText color={colors.accent}>{actionLabel}</AppText>
    </AppText>
  );
}
