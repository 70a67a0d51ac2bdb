import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PersonIdentity } from '../../db/contactRepository';
import { toContactIdentity, type ContactIdentity } from '../../domain/contacts/contactIdentity';
import { buildContactIndex, hasMatch } from '../../domain/contacts/contactIndex';
import { useServices } from '../../hooks/useServices';
import { canReadContacts } from '../../services/contactsProvider';
import { useLazyListPersonIdentitiesQuery } from '../../store/contactApi';
import { Button } from '../ui/Button';
import { CopyFailureNotice, type CopyFailure } from './CopyFailureNotice';

type Props = {
  /** The person being edited, or null for a new one. */
  personId: string | null;
  onPick(contact: ContactIdentity): void;
};

/** Opens the system picker. A contact that is stored as another person is flagged, not copied. */
export function CopyFromContactsButton({ personId, onPick }: Props): ReactNode {
  const { contactsProvider } = useServices();
  const [listPersonIdentities] = useLazyListPersonIdentitiesQuery();
  const [failure, setFailure] = useState<CopyFailure | null>(null);

  async function findDuplicate(identity: ContactIdentity): Promise<PersonIdentity | undefined> {
    const index = buildContactIndex([identity]);
    const people = await listPersonIdentities().unwrap();
    const matches = people.filter((person) => hasMatch(index, person));
    return matches.some(({ id }) => id === personId) ? undefined : matches[0];
  }

  async function copyPickedContact(): Promise<CopyFailure | null> {
    const contact = await contactsProvider.pickContact();
    if (contact === null) return null;
    const identity = toContactIdentity(contact);
    const duplicate = await findDuplicate(identity);
    if (duplicate) return { reason: 'duplicate', person: duplicate };
    onPick(identity);
    return null;
  }

  async function requestAndCopyContact(): Promise<CopyFailure | null> {
    const access = await contactsProvider.requestAccess();
    if (!canReadContacts(access)) return { reason: 'denied' };
    return copyPickedContact().catch(() => ({
      reason: access === 'limited' ? 'notShared' : 'unreadable',
    }));
  }

  function handlePress(): Promise<void> {
    setFailure(null);
    return requestAndCopyContact().then(setFailure, () => setFailure({ reason: 'unreadable' }));
  }

  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="person-circle-outline"
        label="Copy from Contacts"
        onPress={handlePress}
      />
      {failure && <CopyFailureNotice failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: -spacing.sm },
});
