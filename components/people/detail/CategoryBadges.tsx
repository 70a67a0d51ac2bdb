import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatTagName } from '../../../domain/formatting';
import type { PersonSummary } from '../../../domain/types';
import { Chip } from '../../ui/Chip';
import { ChipList } from '../../ui/ChipList';
import { TextButton } from '../../ui/TextButton';
import { usePersonCategories } from '../usePersonCategories';

type Props = { person: PersonSummary };

/** More badges would push what was last discussed off the first screenful. */
const COLLAPSED_BADGE_COUNT = 5;

export function CategoryBadges({ person }: Props): ReactNode {
  const { groups, tags } = usePersonCategories(person);
  const [isExpanded, setIsExpanded] = useState(false);
  const badges = [
    ...groups.map(({ id, name, color }) => <Chip key={id} label={name} swatchColor={color} />),
    ...tags.map(({ id, name }) => <Chip key={id} label={formatTagName(name)} />),
  ];
  const overflowCount = badges.length - COLLAPSED_BADGE_COUNT;
  if (badges.length === 0) return null;

  return (
    <ChipList style={styles.badges}>
      {isExpanded ? badges : badges.slice(0, COLLAPSED_BADGE_COUNT)}
      {overflowCount > 0 && (
        <TextButton
          variant="captionStrong"
          label={isExpanded ? 'Show fewer' : `Show ${overflowCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChipList>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'center' },
});
