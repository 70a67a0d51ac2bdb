import type { ReactNode } from 'react';

import type { PersonIdentity } from '../../db/contactRepository';
import { useServices } from '../../hooks/useServices';
import { useOpenPerson } from '../people/useOpenPerson';
import { InlineError } from '../ui/InlineError';
import { Notice } from '../ui/Notice';

export type CopyFailure =
  | { reason: 'denied' | 'notShared' | 'unreadable' }
  | { reason: 'duplicate'; person: PersonIdentity };

type Props = { failure: CopyFailure };

export function CopyFailureNotice({ failure }: Props): ReactNode {
  const openPerson = useOpenPerson();
  const { contactsProvider } = useServices();

  switch (failure.reason) {
    case 'denied':
      return (
        <Notice
          icon="lock-closed-outline"
          title="Kithmap can’t see your contacts"
          message="Allow Contacts in your phone’s settings, or type the details above."
          action={{ label: 'Open settings', onPress: contactsProvider.openSystemSettings }}
        />
      );
    case 'notShared':
      return (
        <Notice
          icon="lock-open-outline"
          title="You haven’t shared this contact"
          message="Share it with Kithmap, then copy it again."
          action={{ label: 'Choose more contacts', onPress: contactsProvider.extendLimitedAccess }}
        />
      );
    case 'duplicate':
      return (
        <Notice
          icon="people-outline"
          title="This contact is already on your map"
          message={`You know them as ${failure.person.name}, so nothing was copied.`}
          action={{ label: 'Open', onPress: () => openPerson(failure.person.id) }}
        />
      );
    case 'unreadable':
      return <InlineError message="This contact couldn’t be read. Try again." />;
  }
}
