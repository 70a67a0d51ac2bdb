import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { durations } from '../../constants/theme';
import type { Category } from '../../domain/categories/category';
import { useAppDispatch } from '../../store/hooks';
import { toggleFilterCategory } from '../../store/mapFilter';
import { CategoryChip } from '../categories/CategoryChip';

type Props = { category: Category; isSelected: boolean };

const CHIP_TRANSITION = LinearTransition.duration(durations.normal);

export function FilterShortcutChip({ category, isSelected }: Props): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Animated.View layout={CHIP_TRANSITION}>
      <CategoryChip
        category={category}
        isSelected={isSelected}
        onPress={() => dispatch(toggleFilterCategory(category))}
      />
    </Animated.View>
  );
}
