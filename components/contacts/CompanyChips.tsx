import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { groupContactsByCompany, type Company } from '../../domain/contacts/companies';
import type { ListedContact } from '../../domain/contacts/contactList';
import { formatInteger } from '../../domain/formatting';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

type Props = {
  contacts: readonly ListedContact[];
  importedIds: ReadonlySet<string>;
  onSelect(company: Company): void;
};

const MAX_COMPANY_COUNT = 12;

/** Offers the companies with the most contacts left to import. */
export function CompanyChips({ contacts, importedIds, onSelect }: Props): ReactNode {
  const companies = useMemo(
    () =>
      groupContactsByCompany(contacts.filter(({ id }) => !importedIds.has(id)))
        .filter(({ contactIds }) => contactIds.length > 1)
        .slice(0, MAX_COMPANY_COUNT),
    [contacts, importedIds],
  );
  if (companies.length === 0) return null;

  return (
    <Section title="Select a company" style={styles.section}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {companies.map((company) => (
          <Chip
            key={company.name}
            label={`${company.name} · ${formatInteger(company.contactIds.length)}`}
            onPress={() => onSelect(company)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  scrollView: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
