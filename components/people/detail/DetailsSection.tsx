import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { formatFieldValue } from '../../../domain/fields/fieldValues';
import { buildEmailUrl, buildPhoneUrl } from '../../../domain/people/contactUrls';
import type { PersonProfile } from '../../../domain/people/personProfile';
import { useListFieldDefsQuery } from '../../../store/fieldApi';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { useDecimalSeparator } from '../../fields/useDecimalSeparator';
import { QueryFallback } from '../../ui/QueryFallback';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { useToast } from '../../ui/ToastHost';
import { formatInterval } from '../formatInterval';
import { DetailRow } from './DetailRow';

type Props = { profile: PersonProfile };

export function DetailsSection({ profile }: Props): ReactNode {
  const { phone, email, fieldValues, isOverdueExempt, overdueDaysOverride } = profile;
  const { showToast } = useToast();
  const decimalSeparator = useDecimalSeparator();
  const { overdueDays } = useAppSelector(selectSettings);
  const fieldDefsQuery = useListFieldDefsQuery();
  if (fieldDefsQuery.data === undefined) return <QueryFallback query={fieldDefsQuery} />;

  function openUrl(url: string, failureMessage: string): Promise<void> {
    return Linking.openURL(url).catch(() => showToast(failureMessage));
  }

  return (
    <Section title="Details">
      <RowGroup>
        {fieldDefsQuery.data
          .filter(({ id }) => id in fieldValues)
          .map(({ id, name, type }) => (
            <DetailRow
              key={id}
              label={name}
              value={formatFieldValue(type, fieldValues[id], decimalSeparator)}
            />
          ))}
        {phone && (
          <DetailRow
            label="Phone"
            value={phone}
            onPress={() => openUrl(buildPhoneUrl(phone), 'The call wasn’t started.')}
          />
        )}
        {email && (
          <DetailRow
            label="E-mail"
            value={email}
            onPress={() => openUrl(buildEmailUrl(email), 'No mail app could be opened.')}
          />
        )}
        <DetailRow
          label="Keep in touch"
          value={
            isOverdueExempt ? 'No reminders' : formatInterval(overdueDaysOverride ?? overdueDays)
          }
        />
      </RowGroup>
    </Section>
  );
}
