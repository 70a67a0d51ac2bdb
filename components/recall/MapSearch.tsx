import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { prefetchEntryExcerpt } from '../../store/entryExcerptApi';
import { useAppDispatch } from '../../store/hooks';
import { PersonPicker } from '../search/PersonPicker';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { searchFieldStyles } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';
import { useMapFocusActions } from './useMapFocusActions';

const PROMPT = 'Who are you meeting?';

/** A button that looks like a search field. It opens the picker and focuses the chosen person. */
export function MapSearch(): ReactNode {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const { focusPerson } = useMapFocusActions();

  async function handleSelect(personId: string): Promise<void> {
    // With its excerpt, the focus sheet opens at its final height and the map is fitted once.
    await dispatch(prefetchEntryExcerpt(personId));
    focusPerson(personId);
  }

  return (
    <>
      <Touchable
        aria-label={PROMPT}
        onPress={() => setIsOpen(true)}
        style={searchFieldStyles.field}
      >
        <Icon name="search-outline" size={20} color={colors.textTertiary} />
        <AppText
          variant="input"
          color={colors.textTertiary}
          numberOfLines={1}
          style={styles.prompt}
        >
          {PROMPT}
        </AppText>
      </Touchable>
      {isOpen && (
        <PersonPicker
          autoFocus
          title="Find someone"
          placeholder={PROMPT}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, paddingRight: spacing.sm },
});
