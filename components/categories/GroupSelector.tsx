import type { ReactNode } from 'react';

import type { CategorySelectionProps } from './CategoryChipSection';
import { CategorySelector } from './CategorySelector';

export function GroupSelector(props: CategorySelectionProps): ReactNode {
  return <CategorySelector kind="group" {...props} />;
}
