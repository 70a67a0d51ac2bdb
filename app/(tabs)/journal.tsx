import type { ReactNode } from 'react';

import { Screen } from '../../components/ui/Screen';

export default function JournalRoute(): ReactNode {
  return <Screen />;
}
