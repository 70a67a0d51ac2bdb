import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';

type Props = { title: string; message: string };

export function UnavailableDateScreen({ title, message }: Props): ReactNode {
  const today = useToday();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState icon="calendar-outline" titleVariant="display" title={title} message={message}>
          <Button label="Write about today" onPress={() => router.replace(`/entry/${today}`)} />
          <Button
            variant="secondary"
            label="Go to your journal"
            onPress={() => router.dismissTo('/journal')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
