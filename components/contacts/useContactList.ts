import { useEffect, useEffectEvent, useState } from 'react';

import { buildContactList, type ListedContact } from '../../domain/contacts/contactList';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { canReadContacts, type ContactsAccess } from '../../services/contactsProvider';

type ContactListState =
  | { status: 'loading' | 'denied' | 'failed' }
  | { status: 'loaded'; contacts: ListedContact[]; isLimited: boolean };

type ContactList = {
  state: ContactListState;
  /** Asks for permission, if necessary, and loads the contacts. */
  requestContacts(): Promise<void>;
  extendLimitedAccess(): Promise<void>;
};

/** Reads the address book on mount. It is held in component state only, and freed on unmount. */
export function useContactList(): ContactList {
  const { contactsProvider } = useServices();
  const [state, setState] = useState<ContactListState>({ status: 'loading' });

  async function readContacts(access: ContactsAccess): Promise<ContactListState> {
    if (!canReadContacts(access)) return { status: 'denied' };
    const contacts = buildContactList(await contactsProvider.listContacts());
    return { status: 'loaded', contacts, isLimited: access === 'limited' };
  }

  /** A failed reload keeps the loaded contacts, and with them the user's selection. */
  function handleLoadFailure(): void {
    setState((currentState) =>
      currentState.status === 'loaded' ? currentState : { status: 'failed' },
    );
  }

  function loadContacts(pendingAccess: Promise<ContactsAccess>): Promise<void> {
    return pendingAccess.then(readContacts).then(setState, handleLoadFailure);
  }

  const requestContacts = (): Promise<void> => loadContacts(contactsProvider.requestAccess());
  const extendLimitedAccess = (): Promise<void> =>
    loadContacts(contactsProvider.extendLimitedAccess().then(contactsProvider.getAccess));

  const handleMount = useEffectEvent(requestContacts);
  useEffect(() => {
    handleMount();
  }, []);

  // The user may return from changing the permission or their contacts.
  useAppStateChange('active', () => {
    if (state.status !== 'loading') loadContacts(contactsProvider.getAccess());
  });

  return { state, requestContacts, extendLimitedAccess };
}
