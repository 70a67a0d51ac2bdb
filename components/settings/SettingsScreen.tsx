import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatInteger } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectGroups, selectTags } from '../../store/selectors';
import { BackupSection } from '../backup/BackupSection';
import { ContactsAccessRow } from '../contacts/ContactsAccessRow';
import { CustomFieldsRow } from '../fields/CustomFieldsRow';
import { AppLockRow } from '../lock/AppLockRow';
import { ReminderSection } from '../reminder/ReminderSection';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenTitle } from '../ui/ScreenTitle';
import { Section } from '../ui/Section';

export function SettingsScreen(): ReactNode {
  const categoryCount = useAppSelector(
    (state) => selectGroups(state).length + selectTags(state).length,
  );

  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title="Settings" subtitle="Everything stays on this phone." />
        <Section title="Your map">
          <RowGroup>
            <CustomFieldsRow />
            <Row
              icon="pricetags-outline"
              title="Groups and tags"
              value={formatInteger(categoryCount)}
              onPress={() => router.push('/categories')}
            />
          </RowGroup>
        </Section>
        <ReminderSection />
        <BackupSection />
        <Section title="Privacy">
          <RowGroup>
            <AppLockRow />
            <ContactsAccessRow />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <Row
              icon="information-circle-outline"
              title="About Kithmap"
              subtitle="Version, privacy and licenses"
              onPress={() => router.push('/about')}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
