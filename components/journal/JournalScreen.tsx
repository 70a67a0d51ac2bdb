import { endOfDay } from 'date-fns/endOfDay';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { addDays, parseLocalDate, toLocalDate } from '../../domain/dates';
import { formatEntryDate } from '../../domain/journal/formatEntryDate';
import { buildJournalRows, type JournalRow } from '../../domain/journal/journalRows';
import { splitSearchQuery } from '../../domain/search/splitSearchQuery';
import { useToday } from '../../hooks/useToday';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { DateTimeSheet } from '../ui/DateTimeSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { ScreenTitle } from '../ui/ScreenTitle';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { EntryCard } from './EntryCard';
import { openEntry } from './openEntry';
import { TodayCard } from './TodayCard';
import { useEntrySummaries } from './useEntrySummaries';

export function JournalScreen(): ReactNode {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = useEntrySummaries(splitSearchQuery(searchText));
  const { entries, matchedTerms } = query;
  const isSearching = matchedTerms.length > 0;

  const rows = useMemo(
    () => buildJournalRows((entries ?? []).filter(({ date }) => isSearching || date !== today)),
    [entries, isSearching, today],
  );

  function renderRow({ item }: { item: JournalRow }): ReactElement {
    if (item.kind === 'entry') return <EntryCard entry={item.entry} terms={matchedTerms} />;
    return <Section title={formatEntryDate(item.date, 'month')} style={styles.monthHeading} />;
  }

  function renderEmptyState(): ReactElement {
    if (entries === undefined) return <QueryFallback query={query} />;
    return isSearching ? (
      <EmptyState
        icon="search-outline"
        title="No entries found"
        message="Search covers what you wrote, who you met and your notes about them. Try fewer words."
      >
        <Button variant="secondary" label="Show all entries" onPress={() => setSearchText('')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="book-outline"
        title={entries.length === 0 ? 'Your journal starts today' : 'No earlier entries yet'}
        message="Note who you met and what was said, and it will be there before you meet again."
      >
        <Button
          variant="secondary"
          label="Write about an earlier day"
          onPress={() => setIsCalendarOpen(true)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.kind}:${row.date}`}
        getItemType={(row) => row.kind}
        scrollResetKey={matchedTerms.join(' ')}
        onEndReached={query.loadMoreEntries}
        onEndReachedThreshold={2}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          // The keyboard leaves little room, so results replace the title.
          !isSearching ? (
            <View style={styles.header}>
              <ScreenTitle title="Journal" subtitle="Who you met, and what was said." />
              {entries !== undefined && (
                <TodayCard today={today} entry={entries.find(({ date }) => date === today)} />
              )}
            </View>
          ) : null
        }
      />
      <BottomBar>
        <SearchField placeholder="Search entries" value={searchText} onChangeText={setSearchText} />
        <IconButton
          variant="raised"
          icon="calendar-outline"
          label="Choose a day"
          onPress={() => setIsCalendarOpen(true)}
        />
      </BottomBar>
      {isCalendarOpen && (
        <DateTimeSheet
          mode="date"
          title="Which day?"
          initialValue={parseLocalDate(addDays(today, -1))}
          maximumDate={endOfDay(parseLocalDate(today))}
          onConfirm={(date) => openEntry(toLocalDate(date))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.ms, paddingTop: spacing.md, paddingBottom: spacing.sm },
  monthHeading: { paddingTop: spacing.ms, paddingBottom: spacing.sm },
});
