import type { ReactNode } from 'react';

import { formatCategoryName, type Category } from '../../domain/categories/category';
import { formatPersonCount } from '../../domain/formatting';
import { Chip } from '../ui/Chip';

type Props = {
  category: Category;
  isSelected: boolean;
  showsCount?: boolean;
  onPress(category: Category): void;
};

export function CategoryChip({ category, showsCount, onPress, ...chipProps }: Props): ReactNode {
  const label = formatCategoryName(category);
  const memberCount = category.members.length;
  return (
    <Chip
      role="checkbox"
      label={label}
      accessibilityLabel={showsCount ? `${label}, ${formatPersonCount(memberCount)}` : label}
      count={showsCount ? memberCount : undefined}
      swatchColor={category.color}
      onPress={() => onPress(category)}
      {...chipProps}
    />
  );
}
