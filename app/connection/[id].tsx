import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditConnectionScreen } from '../../components/connections/EditConnectionScreen';

export default function EditConnectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditConnectionScreen key={id} connectionId={id} />;
}
