import type { ReactNode } from 'react';

import { capitalizeFirstLetter, formatLastMet } from '../../../domain/formatting';
import type { PersonSummary } from '../../../domain/types';
import { useToday } from '../../../hooks/useToday';
import { Notice } from '../../ui/Notice';
import { usePersonCategories } from '../usePersonCategories';

/** `person` is the one who already has the name. */
type Props = { person: PersonSummary };

export function DuplicateNameNotice({ person }: Props): ReactNode {
  const lastMet = formatLastMet(person.lastMetDate, useToday());
  const groupNames = usePersonCategories(person).groups.map((group) => group.name);
  const description =
    groupNames.length > 0
      ? `In ${groupNames.join(', ')}, ${lastMet}`
      : capitalizeFirstLetter(lastMet);

  return (
    <Notice
      icon="people-outline"
      title="Someone else has this name"
      message={`${description}. You can keep both.`}
    />
  );
}
