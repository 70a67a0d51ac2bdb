import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonDetailScreen } from '../../../components/people/detail/PersonDetailScreen';

export default function PersonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonDetailScreen key={id} personId={id} />;
}
