import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

type Props = { title: string; message: string };

export function NotFoundScreen({ title, message }: Props): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState icon="compass-outline" titleVariant="display" title={title} message={message}>
          <Button label="Go to your map" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
