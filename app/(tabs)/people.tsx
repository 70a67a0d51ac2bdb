import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeopleScreen } from '../../components/people/list/PeopleScreen';

export default function PeopleRoute(): ReactNode {
  const { focusSearch } = useLocalSearchParams<{ focusSearch?: string }>();
  return (
    <PeopleScreen
      shouldFocusSearch={focusSearch === '1'}
      onSearchFocused={() => router.setParams({ focusSearch: undefined })}
    />
  );
}
