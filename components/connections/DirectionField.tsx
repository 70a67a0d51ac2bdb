import type { ReactNode } from 'react';

import {
  getLabelSourceId,
  LABEL_DIRECTIONS,
  type LabelDirection,
} from '../../domain/connections/connectionInput';
import {
  formatConnectionSentence,
  getConnectionSentence,
} from '../../domain/connections/connectionSentence';
import { getNameKey } from '../../domain/names';
import type { PersonSummary } from '../../domain/types';
import { RadioRow } from '../ui/RadioRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = {
  source: PersonSummary;
  target: PersonSummary;
  label: string;
  value: LabelDirection;
  onChange(direction: LabelDirection): unknown;
};

/** Distinguishes the two sentences when both people have the same full name. */
const DIRECTION_HINTS: Partial<Record<LabelDirection, string>> = {
  forward: 'From the first person to the second',
  reverse: 'From the second person to the first',
};

export function DirectionField({ source, target, label, value, onChange }: Props): ReactNode {
  const hasEqualNames = getNameKey(source.name) === getNameKey(target.name);

  function formatOption(direction: LabelDirection): string {
    if (direction === 'undirected') return 'Both ways';
    const labelSourcePersonId = getLabelSourceId(direction, source.id, target.id);
    return formatConnectionSentence(
      getConnectionSentence({ label, labelSourcePersonId }, source, target),
    );
  }

  return (
    <Section title="Reads as">
      <RowGroup role="radiogroup" aria-label="Reads as">
        {LABEL_DIRECTIONS.map((direction) => (
          <RadioRow
            key={direction}
            title={formatOption(direction)}
            subtitle={hasEqualNames && DIRECTION_HINTS[direction]}
            isSelected={direction === value}
            onPress={() => onChange(direction)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
