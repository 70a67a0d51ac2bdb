import type { ReactNode } from 'react';

import { formatTagName } from '../../domain/formatting';
import { findTermsOutsideName } from '../../domain/search/personSearch';
import type { PersonSummary } from '../../domain/types';
import { usePersonCategories } from '../people/usePersonCategories';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { SelectionIndicator } from '../ui/SelectionIndicator';
import { LastMetLabel } from './LastMetLabel';
import { PersonSnippetText } from './PersonSnippetText';

type Props = {
  person: PersonSummary;
  onPress(personId: string): unknown;
  /** If the name lacks one of these, a snippet replaces the groups and tags. */
  searchTerms?: readonly string[];
  /** Makes the row a checkbox. */
  isSelected?: boolean;
};

export function PersonRow({ person, onPress, searchTerms = [], isSelected }: Props): ReactNode {
  const { groups, tags } = usePersonCategories(person);
  const categoryNames = [
    ...groups.map((group) => group.name),
    ...tags.map((tag) => formatTagName(tag.name)),
  ];
  const snippetTerms = findTermsOutsideName(person.name, searchTerms);

  return (
    <Row
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      title={person.name}
      subtitle={
        snippetTerms.length === 0 ? (
          categoryNames.join(' · ')
        ) : (
          // The key keeps a recycled row from showing its previous person's snippet.
          <PersonSnippetText key={person.id} personId={person.id} terms={snippetTerms} />
        )
      }
      numberOfLines={1}
      leading={<Avatar person={person} />}
      trailing={
        <>
          <LastMetLabel person={person} />
          {isSelected !== undefined && (
            <SelectionIndicator role="checkbox" isSelected={isSelected} />
          )}
        </>
      }
      onPress={() => onPress(person.id)}
    />
  );
}
