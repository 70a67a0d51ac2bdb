import type { ReactNode } from 'react';

import type { ContactIdentity } from '../../../domain/contacts/contactIdentity';
import type { PersonFormValues } from '../../../domain/people/personForm';
import type { FieldDef } from '../../../domain/types';
import { GroupSelector } from '../../categories/GroupSelector';
import { TagSelector } from '../../categories/TagSelector';
import { CopyFromContactsButton } from '../../contacts/CopyFromContactsButton';
import { FieldValueInput } from '../../fields/FieldValueInput';
import { Deferred } from '../../ui/Deferred';
import { LongTextEditor } from '../../ui/LongTextEditor';
import { TextField } from '../../ui/TextField';
import { ClosenessSelector } from './ClosenessSelector';
import { NameField } from './NameField';
import { OverdueModeSelector } from './OverdueModeSelector';
import type { RegisterInput } from './useInvalidInputFocus';
import type { PersonFormState } from './usePersonForm';

type Props = {
  personId: string | null;
  form: PersonFormState;
  fieldDefs: readonly FieldDef[];
  shouldFocusNotes: boolean;
  registerInput: RegisterInput;
};

export function PersonFields({
  personId,
  form,
  fieldDefs,
  shouldFocusNotes,
  registerInput,
}: Props): ReactNode {
  const { values, setValues, submitCount } = form.formik;
  const errors = submitCount > 0 ? form.formik.errors : {};

  function updateValues(changes: Partial<PersonFormValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function handleContactPicked({ name, phone, email, contactRef }: ContactIdentity): void {
    updateValues({
      name: values.name.trim() === '' ? name : values.name,
      phone: phone ?? values.phone,
      email: email ?? values.email,
      contactRef,
    });
  }

  return (
    <>
      <NameField
        ref={registerInput('name')}
        personId={personId}
        name={values.name}
        errorMessage={errors.name}
        onChange={(name) => updateValues({ name })}
      />
      <ClosenessSelector
        closeness={values.closeness}
        onChange={(closeness) => updateValues({ closeness })}
      />
      <GroupSelector
        selectedIds={values.groupIds}
        onChange={(groupIds) => updateValues({ groupIds })}
      />
      <TagSelector selectedIds={values.tagIds} onChange={(tagIds) => updateValues({ tagIds })} />
      <Deferred>
        {fieldDefs.map((field) => (
          <FieldValueInput
            key={field.id}
            ref={registerInput(`fieldTexts.${field.id}`)}
            field={field}
            text={values.fieldTexts[field.id] ?? ''}
            errorMessage={errors.fieldTexts?.[field.id]}
            onChangeText={(text) =>
              updateValues({ fieldTexts: { ...values.fieldTexts, [field.id]: text } })
            }
          />
        ))}
        <LongTextEditor
          variant="boxed"
          label="Notes"
          placeholder="Anything worth remembering"
          autoFocus={shouldFocusNotes}
          initialText={form.initialNotes}
          onChangeText={form.setNotes}
        />
        <TextField
          label="Phone"
          inputMode="tel"
          value={values.phone}
          onChangeText={(phone) => updateValues({ phone })}
        />
        <TextField
          ref={registerInput('email')}
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={values.email}
          errorMessage={errors.email}
          onChangeText={(email) => updateValues({ email })}
        />
        <CopyFromContactsButton personId={personId} onPick={handleContactPicked} />
        <OverdueModeSelector
          mode={values.overdueMode}
          onChange={(overdueMode) => updateValues({ overdueMode })}
        />
        {values.overdueMode === 'custom' && (
          <TextField
            ref={registerInput('overdueDaysText')}
            label="Days between meetings"
            inputMode="numeric"
            autoFocus={values.overdueDaysText === ''}
            value={values.overdueDaysText}
            errorMessage={errors.overdueDaysText}
            onChangeText={(overdueDaysText) => updateValues({ overdueDaysText })}
          />
        )}
      </Deferred>
    </>
  );
}
