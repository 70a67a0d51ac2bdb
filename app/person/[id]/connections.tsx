import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionListScreen } from '../../../components/connections/ConnectionListScreen';

export default function ConnectionListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConnectionListScreen personId={id} />;
}
