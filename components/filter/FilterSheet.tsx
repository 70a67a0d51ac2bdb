import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { CATEGORY_KINDS } from '../../domain/categories/category';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ClearFilterButton } from './ClearFilterButton';
import { FilterOptions } from './FilterOptions';
import { ShowMatchesButton } from './ShowMatchesButton';

type Props = { onHeightChange(height: number): void; onClose(): void };

/** Leaves part of the map in view, since each change applies at once. */
const MAX_HEIGHT_RATIO = 0.62;

/** Each part selects the filter itself, since props would cross the portal one commit late. */
export function FilterSheet({ onHeightChange, onClose }: Props): ReactNode {
  const categoriesByKind = useAppSelector(selectCategoriesByKind);
  const usedKinds = CATEGORY_KINDS.filter((kind) => categoriesByKind[kind].length > 0);

  // The sheet also unmounts without `onClose`, when a focus replaces the filter bar.
  const handleUnmount = useEffectEvent(() => onHeightChange(0));
  useEffect(() => () => handleUnmount(), []);

  function handleOpenManager(): void {
    onClose();
    router.navigate('/categories');
  }

  return (
    <Sheet
      title="Show on the map"
      isBackdropDimmed={false}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={onHeightChange}
      onClose={onClose}
      headerAction={<ClearFilterButton />}
      actions={
        usedKinds.length === 0 ? (
          <Button label="Add groups and tags" onPress={handleOpenManager} />
        ) : (
          <ShowMatchesButton onPress={onClose} />
        )
      }
    >
      <FilterOptions usedKinds={usedKinds} />
    </Sheet>
  );
}
