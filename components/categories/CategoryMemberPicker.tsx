import type { ReactNode } from 'react';

import { formatCategoryName, type Category } from '../../domain/categories/category';
import { LAYOUT_PROMPT_PENDING } from '../../domain/deviceValues';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useSetCategoryMembersMutation } from '../../store/categoryApi';
import { MultiPersonPicker } from '../search/MultiPersonPicker';

type Props = { category: Category; onClose(): void };

/** Adding at least this many people to a group makes the map offer a new layout. */
const MIN_BULK_ADDITION_COUNT = 2;

export function CategoryMemberPicker({ category, onClose }: Props): ReactNode {
  const [setCategoryMembers] = useSetCategoryMembersMutation();
  const [, setIsLayoutPromptPending] = useDeviceValue(LAYOUT_PROMPT_PENDING);
  const { kind, id, members } = category;
  const memberIds = new Set(members.map((person) => person.id));

  async function handleConfirm(personIds: string[]): Promise<void> {
    await setCategoryMembers({ kind, id, personIds }).unwrap();
    const addedCount = personIds.filter((personId) => !memberIds.has(personId)).length;
    if (kind === 'group' && addedCount >= MIN_BULK_ADDITION_COUNT) {
      await setIsLayoutPromptPending(true);
    }
  }

  return (
    <MultiPersonPicker
      title={formatCategoryName(category)}
      initialIds={[...memberIds]}
      canCreate
      canSelectAll
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
