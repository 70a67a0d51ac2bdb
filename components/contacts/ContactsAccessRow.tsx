import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useServices } from '../../hooks/useServices';
import type { ContactsAccess } from '../../services/contactsProvider';
import { Row } from '../ui/Row';

type AccessStatus = ContactsAccess | 'unavailable';

const STATUS_LABELS: Record<AccessStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  limited: 'Some contacts',
  denied: 'Not allowed',
  unavailable: 'Unknown',
};

/** Shows the permission without asking for it. */
export function ContactsAccessRow(): ReactNode {
  const { contactsProvider } = useServices();
  const isScreenFocused = useIsScreenFocused();
  const [status, setStatus] = useState<AccessStatus>();

  function refreshStatus(): void {
    contactsProvider.getAccess().then(setStatus, () => setStatus('unavailable'));
  }

  const handleScreenFocus = useEffectEvent(refreshStatus);
  useEffect(() => {
    if (isScreenFocused) handleScreenFocus();
  }, [isScreenFocused]);
  useAppStateChange('active', refreshStatus);

  return (
    <Row
      icon="person-circle-outline"
      title="Contacts access"
      value={status && STATUS_LABELS[status]}
      // iOS lists a permission in its settings only after the app has asked for it.
      onPress={
        status && status !== 'undetermined' ? contactsProvider.openSystemSettings : undefined
      }
    />
  );
}
