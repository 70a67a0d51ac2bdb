import type { ReactNode } from 'react';

import type { OverdueMode } from '../../../domain/people/personForm';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { RadioRow } from '../../ui/RadioRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { formatInterval } from '../formatInterval';

type Props = { mode: OverdueMode; onChange(mode: OverdueMode): void };

export function OverdueModeSelector({ mode, onChange }: Props): ReactNode {
  const { overdueDays } = useAppSelector(selectSettings);
  const options: { mode: OverdueMode; title: string; value?: string }[] = [
    { mode: 'default', title: 'Your default', value: formatInterval(overdueDays) },
    { mode: 'custom', title: 'Their own interval' },
    { mode: 'never', title: 'Never', value: 'No reminders' },
  ];

  return (
    <Section title="Keep in touch">
      <RowGroup role="radiogroup" aria-label="Keep in touch">
        {options.map((option) => (
          <RadioRow
            key={option.mode}
            title={option.title}
            value={option.value}
            isSelected={option.mode === mode}
            onPress={() => onChange(option.mode)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
