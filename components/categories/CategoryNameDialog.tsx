import type { ReactNode } from 'react';

import {
  categoryNameSchema,
  parseCategoryName,
  type CategoryKind,
} from '../../domain/categories/category';
import { PromptDialog } from '../ui/PromptDialog';
import { CATEGORY_TEXT } from './categoryText';

type Props = {
  kind: CategoryKind;
  /** Absent for a new category. */
  currentName?: string;
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
};

export function CategoryNameDialog({ kind, currentName, onSubmit, onClose }: Props): ReactNode {
  const { singular, namePlaceholder } = CATEGORY_TEXT[kind];
  const isNew = currentName === undefined;
  return (
    <PromptDialog
      title={isNew ? `New ${singular}` : `Rename ${singular}`}
      submitLabel={isNew ? 'Add' : 'Save'}
      label="Name"
      placeholder={namePlaceholder}
      initialText={currentName}
      autoCapitalize={kind === 'group' ? 'words' : 'none'}
      schema={categoryNameSchema}
      onSubmit={(text) => onSubmit(parseCategoryName(kind, text))}
      onClose={onClose}
    />
  );
}
