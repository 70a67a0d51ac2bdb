import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { closenessStyles, colors, radii, spacing } from '../../../constants/theme';
import { CLOSENESS_LEVELS, type Closeness } from '../../../domain/types';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { pickStyles } from '../../ui/pickStyles';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';

type Props = { closeness: Closeness; onChange(closeness: Closeness): void };

export function ClosenessSelector({ closeness, onChange }: Props): ReactNode {
  return (
    <Section title="Closeness" hint={closenessStyles[closeness].label}>
      <Card role="radiogroup" aria-label="Closeness" style={styles.options}>
        {CLOSENESS_LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={`${level}, ${closenessStyles[level].label}`}
            aria-checked={level === closeness}
            onPress={() => onChange(level)}
            style={pickStyles(styles, 'option', { selected: level === closeness })}
          >
            <Avatar person={{ name: String(level), closeness: level }} />
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.ms,
    paddingVertical: 10,
  },
  option: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
