import { useState, type ReactNode } from 'react';

import type { FieldDef } from '../../domain/types';
import { useCountFieldValuesQuery, useMoveFieldDefMutation } from '../../store/fieldApi';
import { AppText } from '../ui/AppText';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { FieldEditor } from './FieldEditor';
import { FieldRow } from './FieldRow';

type Props = { fields: readonly FieldDef[] };

export function FieldList({ fields }: Props): ReactNode {
  const countQuery = useCountFieldValuesQuery();
  const [moveFieldDef, { error: moveError }] = useMoveFieldDefMutation();
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedField = fields.find((field) => field.id === editedId);
  const valueCounts = countQuery.data;
  if (valueCounts === undefined) return <QueryFallback query={countQuery} />;

  return (
    <Section title="Your fields" count={fields.length}>
      <InlineError message={describeWriteError(moveError)} />
      <RowGroup>
        {fields.map((field, index) => (
          <FieldRow
            key={field.id}
            field={field}
            valueCount={valueCounts[field.id] ?? 0}
            isFirst={index === 0}
            isLast={index === fields.length - 1}
            onPress={() => setEditedId(field.id)}
            onMove={(offset) => moveFieldDef({ fieldId: field.id, offset })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        Fields appear in this order on everyone’s page. Tap one to rename or delete it.
      </AppText>
      {editedField && (
        <FieldEditor
          field={editedField}
          valueCount={valueCounts[editedField.id] ?? 0}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
}
