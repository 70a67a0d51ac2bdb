import type { ReactNode } from 'react';

import type { Category } from '../../domain/categories/category';
import { formatPersonCount } from '../../domain/formatting';
import { Row, type RowProps } from '../ui/Row';
import { CategoryBadge } from './CategoryBadge';

type Props = Pick<RowProps, 'role' | 'aria-checked' | 'trailing' | 'onPress'> & {
  category: Category;
};

export function CategoryRow({ category, ...rowProps }: Props): ReactNode {
  const memberCount = category.members.length;
  const subtitle = memberCount === 0 ? 'No one yet' : formatPersonCount(memberCount);
  return (
    <Row
      aria-label={`${category.name}, ${subtitle}`}
      leading={<CategoryBadge category={category} />}
      title={category.name}
      subtitle={subtitle}
      numberOfLines={2}
      {...rowProps}
    />
  );
}
