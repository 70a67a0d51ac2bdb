import { useState, type ReactNode } from 'react';

import { fieldNameSchema } from '../../domain/fields/fieldNameSchema';
import { FIELD_TYPES, type FieldType } from '../../domain/types';
import { useInsertFieldDefMutation } from '../../store/fieldApi';
import { Chip } from '../ui/Chip';
import { ChipList } from '../ui/ChipList';
import { PromptDialog } from '../ui/PromptDialog';
import { Section } from '../ui/Section';
import { FIELD_TYPE_OPTIONS } from './fieldTypeOptions';

type Props = { onClose(): void };

export function NewFieldDialog({ onClose }: Props): ReactNode {
  const [type, setType] = useState<FieldType>('text');
  const [insertFieldDef] = useInsertFieldDefMutation();

  return (
    <PromptDialog
      title="New field"
      label="Name"
      placeholder={`Such as ${FIELD_TYPE_OPTIONS[type].exampleName}`}
      submitLabel="Add"
      schema={fieldNameSchema}
      onSubmit={(name) => insertFieldDef({ name, type }).unwrap()}
      onClose={onClose}
    >
      <Section title="Type" hint="Can’t be changed later">
        <ChipList role="radiogroup" aria-label="Type">
          {FIELD_TYPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={FIELD_TYPE_OPTIONS[option].label}
              isSelected={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </ChipList>
      </Section>
    </PromptDialog>
  );
}
