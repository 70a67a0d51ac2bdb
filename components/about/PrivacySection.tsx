import type { ReactNode } from 'react';

import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function PrivacySection(): ReactNode {
  return (
    <Section title="How privacy works">
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          title="Only on this phone"
          subtitle="No account, no server, no tracking. Kithmap never sends what you write anywhere."
        />
        <Row
          icon="cloud-offline-outline"
          title="Left out of phone backups"
          subtitle="Your map isn’t copied to iCloud or Google. An export is the only way to a new phone."
        />
        <Row
          icon="document-text-outline"
          title="An export is readable"
          subtitle="The file has no password. Anyone who has it can read it, so keep it somewhere you trust."
        />
        <Row
          icon="person-circle-outline"
          title="Only the contacts you pick"
          subtitle="Kithmap saves their name, phone and e-mail, and never changes your address book."
        />
        <Row
          icon="lock-closed-outline"
          title="A lock, if you want one"
          subtitle="It keeps out someone holding your phone. It doesn’t encrypt your data; your phone’s passcode does that."
        />
        <Row
          icon="trash-outline"
          title="Deleted means gone"
          subtitle="What you delete is erased from Kithmap for good. Backups you exported earlier still have it."
        />
      </RowGroup>
    </Section>
  );
}
