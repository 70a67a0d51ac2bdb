import { useState, type ReactNode } from 'react';

import type { Category } from '../../domain/categories/category';
import { formatPersonCount } from '../../domain/formatting';
import { useDeleteCategoryMutation, useRenameCategoryMutation } from '../../store/categoryApi';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CategoryMemberPicker } from './CategoryMemberPicker';
import { CategoryNameDialog } from './CategoryNameDialog';
import { CategorySheet } from './CategorySheet';
import { CATEGORY_TEXT } from './categoryText';

type Props = { category: Category; onClose(): void };

type EditorMode = 'menu' | 'members' | 'rename' | 'delete';

/** Shows the actions for `category`, then the overlay of the chosen one. */
export function CategoryEditor({ category, onClose }: Props): ReactNode {
  const [mode, setMode] = useState<EditorMode>('menu');
  const [renameCategory] = useRenameCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const { kind, id } = category;

  switch (mode) {
    case 'menu':
      return (
        <CategorySheet
          category={category}
          onEditMembers={() => setMode('members')}
          onRename={() => setMode('rename')}
          onDelete={() => setMode('delete')}
          onClose={onClose}
        />
      );
    case 'members':
      return <CategoryMemberPicker category={category} onClose={onClose} />;
    case 'rename':
      return (
        <CategoryNameDialog
          kind={kind}
          currentName={category.name}
          onSubmit={(name) => renameCategory({ kind, id, name }).unwrap()}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={`Delete “${category.name}”?`}
          message={describeDeletion(category)}
          confirmLabel={`Delete ${CATEGORY_TEXT[kind].singular}`}
          onConfirm={() => deleteCategory({ kind, id }).unwrap().then(onClose)}
          onCancel={onClose}
        />
      );
  }
}

function describeDeletion({ kind, members }: Category): string {
  const { singular } = CATEGORY_TEXT[kind];
  if (members.length === 0) return `This ${singular} isn’t used for anyone.`;
  const personCount = formatPersonCount(members.length);
  return `This removes the ${singular} from ${personCount}. They stay on your map, with their notes and connections.`;
}
