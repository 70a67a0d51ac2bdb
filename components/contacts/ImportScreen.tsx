import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useListPersonIdentitiesQuery } from '../../store/contactApi';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ContactImporter } from './ContactImporter';
import { ImportEmptyState } from './ImportEmptyState';
import { useContactList } from './useContactList';

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Import contacts" dismissKind="close" />
      <ImportContent />
    </Screen>
  );
}

function ImportContent(): ReactNode {
  const { contactsProvider } = useServices();
  const { state, requestContacts, extendLimitedAccess } = useContactList();
  const peopleQuery = useListPersonIdentitiesQuery();
  const extendAction = { label: 'Choose more contacts', onPress: extendLimitedAccess };

  if (state.status === 'denied') {
    return (
      <ImportEmptyState
        icon="lock-closed-outline"
        title="Kithmap can’t see your contacts"
        message="Allow Contacts in your phone’s settings. Only the people you pick are copied."
        action={{ label: 'Open settings', onPress: contactsProvider.openSystemSettings }}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <ImportEmptyState
        icon="alert-circle-outline"
        title="Your contacts couldn’t be read"
        message="Nothing was changed, here or in your contacts."
        action={{ label: 'Try again', onPress: requestContacts }}
      />
    );
  }
  if (state.status !== 'loaded' || peopleQuery.data === undefined) {
    return <QueryFallback query={peopleQuery} />;
  }

  const limitedAccessAction = state.isLimited ? extendAction : undefined;
  if (state.contacts.length === 0) {
    return (
      <ImportEmptyState
        icon="person-circle-outline"
        title="No contacts yet"
        message={
          state.isLimited
            ? 'You haven’t shared any contacts with Kithmap yet.'
            : 'This phone has no contacts to pick from.'
        }
        action={limitedAccessAction}
      />
    );
  }
  return (
    <ContactImporter
      contacts={state.contacts}
      people={peopleQuery.data}
      limitedAccessAction={limitedAccessAction}
    />
  );
}
