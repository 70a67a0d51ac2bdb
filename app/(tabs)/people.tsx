import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { PeopleScreen } from '../../components/people/list/PeopleScreen';

export default function PeopleRoute(): ReactNode {
  const { focusSearch } = useLocalSearchParams<{ focusSearch?: string }>();
  // `router.setParams` would throw when a link opens this route as the app's first screen.
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (
    <PeopleScreen
      shouldFocusSearch={focusSearch === '1'}
      onSearchFocused={() => navigation.setParams({ focusSearch: undefined })}
    />
  );
}
