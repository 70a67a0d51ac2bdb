import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import type { NoticeAction } from '../ui/Notice';
import { ScreenScrollView } from '../ui/ScreenScrollView';

type Props = { icon: IconName; title: string; message: string; action?: NoticeAction };

/** Says why no contacts are listed, and offers manual entry instead. */
export function ImportEmptyState({ action, ...emptyStateProps }: Props): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState titleVariant="display" {...emptyStateProps}>
        {action && <Button {...action} />}
        <Button
          variant={action ? 'secondary' : 'primary'}
          label="Add someone by hand"
          onPress={() => router.replace('/person/new')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
