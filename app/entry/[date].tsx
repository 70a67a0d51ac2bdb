import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryScreen } from '../../components/journal/EntryScreen';
import { UnavailableDateScreen } from '../../components/journal/UnavailableDateScreen';
import { isLocalDate } from '../../domain/dates';

export default function EntryRoute(): ReactNode {
  const { date, personId } = useLocalSearchParams<{ date: string; personId?: string }>();
  if (!isLocalDate(date)) {
    return (
      <UnavailableDateScreen
        title="There’s no such day"
        message="This link doesn’t lead to a real date."
      />
    );
  }
  return <EntryScreen key={date} date={date} personId={personId} />;
}
