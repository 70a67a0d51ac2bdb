import type { ReactNode } from 'react';

import type { CategorySelectionProps } from './CategoryChipSection';
import { CategorySelector } from './CategorySelector';

export function TagSelector(props: CategorySelectionProps): ReactNode {
  return <CategorySelector kind="tag" {...props} />;
}
