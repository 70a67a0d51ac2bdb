import { useState, type ReactElement, type ReactNode } from 'react';

import type { CategoryKey, CategoryKind } from '../../domain/categories/category';
import { useInsertCategoryMutation } from '../../store/categoryApi';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { BottomBar } from '../ui/BottomBar';
import { CardSegment } from '../ui/CardSegment';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { CategoryEditor } from './CategoryEditor';
import { CategoryListHeader } from './CategoryListHeader';
import { buildCategoryListItems, type CategoryListItem } from './categoryListItems';
import { CategoryNameDialog } from './CategoryNameDialog';
import { CategoryRow } from './CategoryRow';
import { NoMatchingCategories } from './NoMatchingCategories';

export function CategoriesScreen(): ReactNode {
  const categoriesByKind = useAppSelector(selectCategoriesByKind);
  const [insertCategory] = useInsertCategoryMutation();
  const [query, setQuery] = useState('');
  const [newKind, setNewKind] = useState<CategoryKind | null>(null);
  const [editedKey, setEditedKey] = useState<CategoryKey | null>(null);

  const hasCategories = categoriesByKind.group.length + categoriesByKind.tag.length > 0;
  const editedCategory =
    editedKey && categoriesByKind[editedKey.kind].find(({ id }) => id === editedKey.id);

  async function handleAdd(kind: CategoryKind, name: string): Promise<void> {
    const id = await insertCategory({ kind, name }).unwrap();
    setQuery('');
    setEditedKey({ kind, id });
  }

  function renderItem({ item }: { item: CategoryListItem }): ReactElement {
    if (item.type === 'header') {
      const { kind, rowCount } = item;
      return <CategoryListHeader kind={kind} rowCount={rowCount} onAdd={() => setNewKind(kind)} />;
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <CategoryRow category={item.category} onPress={() => setEditedKey(item.category)} />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Groups and tags" />
      <ScreenList
        data={buildCategoryListItems(categoriesByKind, query)}
        scrollResetKey={query}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={<NoMatchingCategories onClearSearch={() => setQuery('')} />}
      />
      {hasCategories && (
        <BottomBar>
          <SearchField placeholder="Search groups and tags" value={query} onChangeText={setQuery} />
        </BottomBar>
      )}
      {newKind && (
        <CategoryNameDialog
          kind={newKind}
          onSubmit={(name) => handleAdd(newKind, name)}
          onClose={() => setNewKind(null)}
        />
      )}
      {editedCategory && (
        <CategoryEditor category={editedCategory} onClose={() => setEditedKey(null)} />
      )}
    </Screen>
  );
}
