import { useState, type ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useGetTimelineQuery } from '../../store/entryApi';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueryFallback } from '../ui/QueryFallback';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { TimelineItem } from './TimelineItem';

type Props = { personId: string };

const TITLE = 'Journal';
const INITIAL_LIMIT = 5;
const LIMIT_INCREMENT = 25;

/** The entries that include a person, newest first, each with what it says about them. */
export function PersonTimeline({ personId }: Props): ReactNode {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const query = useGetTimelineQuery({ personId, limit }, { skip: !useIsScreenFocused() });

  if (query.data === undefined || query.isError) {
    return (
      <Section title={TITLE}>
        <QueryFallback query={query} />
      </Section>
    );
  }

  const { entryCount, excerpts } = query.data;
  return (
    <Section title={TITLE} count={entryCount > 0 ? entryCount : undefined}>
      <Card>
        {excerpts.map((excerpt, index) => (
          <TimelineItem
            key={excerpt.date}
            excerpt={excerpt}
            isLast={index === excerpts.length - 1}
          />
        ))}
        {entryCount === 0 && (
          <AppText color={colors.textSecondary}>
            No entries yet. Tap “Met today” the next time you see them.
          </AppText>
        )}
      </Card>
      {excerpts.length < entryCount && (
        <TextButton
          label="Show earlier entries"
          onPress={() => setLimit(excerpts.length + LIMIT_INCREMENT)}
        />
      )}
    </Section>
  );
}
