import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewConnectionScreen } from '../../components/connections/NewConnectionScreen';

export default function NewConnectionRoute(): ReactNode {
  const { sourceId, targetId } = useLocalSearchParams<{ sourceId?: string; targetId?: string }>();
  return <NewConnectionScreen sourceId={sourceId} targetId={targetId} />;
}
