import { useState, type ReactNode } from 'react';

import type { CategoryKind } from '../../domain/categories/category';
import { useFindOrInsertCategoryMutation } from '../../store/categoryApi';
import { Chip } from '../ui/Chip';
import { CategoryChipSection, type CategorySelectionProps } from './CategoryChipSection';
import { CategoryNameDialog } from './CategoryNameDialog';
import { CATEGORY_TEXT } from './categoryText';

type Props = CategorySelectionProps & { kind: CategoryKind };

/** Selects categories in a form. A new one is stored at once; a name in use selects its category. */
export function CategorySelector({ kind, selectedIds, onChange }: Props): ReactNode {
  const [findOrInsertCategory] = useFindOrInsertCategoryMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function handleSubmit(name: string): Promise<void> {
    const categoryId = await findOrInsertCategory({ kind, name }).unwrap();
    if (!selectedIds.includes(categoryId)) onChange([...selectedIds, categoryId]);
  }

  return (
    <>
      <CategoryChipSection kind={kind} selectedIds={selectedIds} onChange={onChange}>
        <Chip
          isDashed
          icon="add"
          label={`New ${CATEGORY_TEXT[kind].singular}`}
          onPress={() => setIsDialogOpen(true)}
        />
      </CategoryChipSection>
      {isDialogOpen && (
        <CategoryNameDialog
          kind={kind}
          onSubmit={handleSubmit}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
