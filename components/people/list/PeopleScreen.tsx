import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useSearchPlaceholder } from '../../../hooks/useSearchPlaceholder';
import { selectSortedPeople } from '../../../store/sortedPeople';
import { PersonList } from '../../search/PersonList';
import { usePersonSearch } from '../../search/usePersonSearch';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SearchField } from '../../ui/SearchField';
import { useOpenPerson } from '../useOpenPerson';
import { PeopleHeader } from './PeopleHeader';

type Props = { shouldFocusSearch: boolean; onSearchFocused(): void };

const ADD_ACTION = { label: 'Add person', onPress: () => router.push('/person/new') };
const IMPORT_ACTION = { label: 'Import from Contacts', onPress: () => router.push('/import') };

export function PeopleScreen({ shouldFocusSearch, onSearchFocused }: Props): ReactNode {
  const openPerson = useOpenPerson();
  const people = useFocusedSelector(selectSortedPeople);
  const isScreenFocused = useIsScreenFocused();
  const placeholder = useSearchPlaceholder('Names, tags, notes');
  const [query, setQuery] = useState('');
  const search = usePersonSearch(people, query);
  const searchFieldRef = useRef<TextInput>(null);

  const focusSearchField = useEffectEvent(() => {
    searchFieldRef.current?.focus();
    onSearchFocused();
  });
  useEffect(() => {
    if (shouldFocusSearch && isScreenFocused) focusSearchField();
  }, [shouldFocusSearch, isScreenFocused]);

  if (people.length === 0) {
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="people-outline"
            titleVariant="display"
            title="Who do you know?"
            message="Add someone you’ll meet soon, or pick a few people from your contacts."
          >
            <Button {...ADD_ACTION} />
            <Button variant="secondary" {...IMPORT_ACTION} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <PersonList search={search} header={<PeopleHeader />} onPersonPress={openPerson} />
      <BottomBar>
        <SearchField
          ref={searchFieldRef}
          placeholder={placeholder}
          value={query}
          onChangeText={setQuery}
        />
        <IconButton variant="raised" icon="person-add-outline" {...IMPORT_ACTION} />
        <IconButton variant="primary" icon="add" {...ADD_ACTION} />
      </BottomBar>
    </Screen>
  );
}
