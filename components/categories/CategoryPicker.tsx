import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { searchCategories, type CategoryKind } from '../../domain/categories/category';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Overlay } from '../ui/Overlay';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { SelectionIndicator } from '../ui/SelectionIndicator';
import { CategoryRow } from './CategoryRow';
import { CATEGORY_TEXT } from './categoryText';
import { NoMatchingCategories } from './NoMatchingCategories';

type Props = {
  kind: CategoryKind;
  selectedIds: readonly string[];
  onToggle(categoryId: string): void;
  onClose(): void;
};

/** A searchable list of every category of `kind`. Each change applies at once. */
export function CategoryPicker(props: Props): ReactNode {
  return (
    <Overlay label={CATEGORY_TEXT[props.kind].title} onClose={props.onClose}>
      <CategoryPickerContent {...props} />
    </Overlay>
  );
}

function CategoryPickerContent({ kind, selectedIds, onToggle, onClose }: Props): ReactNode {
  const categories = useAppSelector(selectCategoriesByKind)[kind];
  const [query, setQuery] = useState('');
  const { title, plural } = CATEGORY_TEXT[kind];

  return (
    <Screen>
      <ScreenHeader title={title} onDismiss={onClose} />
      <ScreenList
        data={searchCategories(categories, query)}
        scrollResetKey={query}
        keyExtractor={(category) => category.id}
        renderItem={({ item: category }) => {
          const isSelected = selectedIds.includes(category.id);
          return (
            <CategoryRow
              category={category}
              role="checkbox"
              aria-checked={isSelected}
              trailing={<SelectionIndicator role="checkbox" isSelected={isSelected} />}
              onPress={() => onToggle(category.id)}
            />
          );
        }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatchingCategories onClearSearch={() => setQuery('')} />}
      />
      <BottomBar>
        <SearchField placeholder={`Search ${plural}`} value={query} onChangeText={setQuery} />
        <Button label="Done" onPress={onClose} style={styles.doneButton} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { paddingHorizontal: spacing.lg },
});
