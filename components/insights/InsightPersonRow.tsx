import type { ReactNode } from 'react';

import type { PersonSummary } from '../../domain/types';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

type Props = { person: PersonSummary; subtitle?: string; onPress(): void };

export function InsightPersonRow({ person, ...rowProps }: Props): ReactNode {
  return (
    <Row
      title={person.name}
      numberOfLines={2}
      leading={<Avatar person={person} size={32} />}
      {...rowProps}
    />
  );
}
