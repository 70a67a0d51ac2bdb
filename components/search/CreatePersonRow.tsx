import type { ReactNode } from 'react';

import { getNameKey } from '../../domain/names';
import { useAppSelector } from '../../store/hooks';
import { selectPeopleWithNameKeys } from '../../store/personNameSelectors';
import { AvatarPlaceholder } from '../ui/AvatarPlaceholder';
import { Row } from '../ui/Row';

type Props = { name: string; onPress(): unknown };

export function CreatePersonRow({ name, onPress }: Props): ReactNode {
  const typedNameKey = getNameKey(name);
  const isNameInUse = useAppSelector(selectPeopleWithNameKeys).some(
    ({ nameKey }) => nameKey === typedNameKey,
  );

  return (
    <Row
      title={`Add “${name}”`}
      subtitle={isNameInUse ? 'As another person with this name' : 'As a new person'}
      numberOfLines={1}
      leading={<AvatarPlaceholder />}
      trailing={null}
      onPress={onPress}
    />
  );
}
