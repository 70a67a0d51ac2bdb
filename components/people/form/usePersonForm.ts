import { useFormik, type FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { findChanges } from '../../../domain/people/personDraft';
import {
  toPersonFormValues,
  toPersonProfile,
  type PersonFormValues,
} from '../../../domain/people/personForm';
import { createPersonFormSchema } from '../../../domain/people/personFormSchema';
import type { PersonProfile } from '../../../domain/people/personProfile';
import type { FieldDef } from '../../../domain/types';
import { useSavePersonMutation } from '../../../store/personApi';
import { useDecimalSeparator } from '../../fields/useDecimalSeparator';
import { usePersonDraft } from './usePersonDraft';

export type PersonFormState = {
  formik: FormikProps<PersonFormValues>;
  initialNotes: string;
  hasChanges: boolean;
  isRestoredFromDraft: boolean;
  /** Defined once the person has been saved. */
  savedPersonId?: string;
  writeError: unknown;
  setNotes(notes: string): void;
  deleteDraft(): void;
};

/** Holds the input for `profile`, starting from its draft if there is one, and saves it. */
export function usePersonForm(
  personId: string | null,
  profile: PersonProfile,
  fieldDefs: readonly FieldDef[],
): PersonFormState {
  const fieldContext = { fieldDefs, decimalSeparator: useDecimalSeparator() };
  const [savePerson, { data: savedPersonId, error: writeError }] = useSavePersonMutation();
  const { initialDraft, scheduleWrite, deleteDraft } = usePersonDraft(personId);

  const savedContent = { ...toPersonFormValues(profile, fieldContext), notes: profile.notes };
  const { notes: initialNotes, ...initialValues } = { ...savedContent, ...initialDraft };
  // In state, the notes would re-render the form on every keystroke.
  const notesRef = useRef(initialNotes);
  const [haveNotesChanged, setHaveNotesChanged] = useState(initialNotes !== profile.notes);

  async function handleSubmit(values: PersonFormValues): Promise<void> {
    const editedProfile = toPersonProfile(values, notesRef.current, fieldContext);
    const { error } = await savePerson({ personId, profile: editedProfile });
    if (error === undefined) deleteDraft();
  }

  const formik = useFormik<PersonFormValues>({
    initialValues,
    validationSchema: () => createPersonFormSchema(fieldContext),
    onSubmit: handleSubmit,
  });

  function updateDraft(): void {
    // A keyboard can commit its last word while the saved form is closing.
    if (savedPersonId !== undefined) return;
    scheduleWrite(findChanges(savedContent, { ...formik.values, notes: notesRef.current }));
  }

  function setNotes(notes: string): void {
    notesRef.current = notes;
    const differsFromSaved = notes !== profile.notes;
    if (differsFromSaved !== haveNotesChanged) setHaveNotesChanged(differsFromSaved);
    updateDraft();
  }

  const handleValuesChange = useEffectEvent(updateDraft);
  useEffect(() => handleValuesChange(), [formik.values]);

  return {
    formik,
    initialNotes,
    hasChanges: haveNotesChanged || findChanges(savedContent, formik.values) !== null,
    isRestoredFromDraft: initialDraft !== null,
    savedPersonId,
    writeError,
    setNotes,
    deleteDraft,
  };
}
