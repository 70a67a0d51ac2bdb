import type { ReactNode } from 'react';

import { PersonFormScreen } from '../../components/people/form/PersonFormScreen';

export default function NewPersonRoute(): ReactNode {
  return <PersonFormScreen personId={null} />;
}
