import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { CategoryKind } from '../../domain/categories/category';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { CATEGORY_TEXT } from './categoryText';

type Props = { kind: CategoryKind; rowCount: number; onAdd(): void };

/** The heading above the rows of `kind`. Without rows, it also explains what they are for. */
export function CategoryListHeader({ kind, rowCount, onAdd }: Props): ReactNode {
  const { title, singular, plural, purpose } = CATEGORY_TEXT[kind];
  const addAction = { label: `New ${singular}`, onPress: onAdd };
  if (rowCount > 0) {
    return <Section title={title} count={rowCount} action={addAction} style={styles.header} />;
  }

  return (
    <Section title={title} style={styles.header}>
      <Card style={styles.card}>
        <AppText variant="heading">No {plural} yet</AppText>
        <AppText color={colors.textSecondary}>{purpose}</AppText>
        <Button variant="secondary" icon="add" style={styles.button} {...addAction} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.ms },
  card: { gap: spacing.xs },
  button: { marginTop: spacing.ms },
});
