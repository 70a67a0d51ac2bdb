import type { ReactNode } from 'react';

import { useInsertConnectionMutation } from '../../store/connectionApi';
import { useAppSelector } from '../../store/hooks';
import { selectPeopleById } from '../../store/selectors';
import { ConnectionForm } from './ConnectionForm';

type Props = { sourceId?: string; targetId?: string };

/** Ignores an id that names nobody, and a `targetId` equal to `sourceId`. */
export function NewConnectionScreen({ sourceId = '', targetId = '' }: Props): ReactNode {
  const peopleById = useAppSelector(selectPeopleById);
  const [insertConnection] = useInsertConnectionMutation();

  return (
    <ConnectionForm
      initialValues={{
        sourceId: peopleById.has(sourceId) ? sourceId : '',
        targetId: peopleById.has(targetId) && targetId !== sourceId ? targetId : '',
        label: '',
        direction: null,
      }}
      onSave={(input) => insertConnection(input).unwrap()}
    />
  );
}
