import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonFormScreen } from '../../../components/people/form/PersonFormScreen';

export default function EditPersonRoute(): ReactNode {
  const { id, focusNotes } = useLocalSearchParams<{ id: string; focusNotes?: string }>();
  return <PersonFormScreen key={id} personId={id} shouldFocusNotes={focusNotes === '1'} />;
}
