import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { PersonProfile } from '../../../domain/people/personProfile';
import type { FieldDef } from '../../../domain/types';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard';
import { WriteErrorBanner } from '../../ui/WriteErrorBanner';
import { PersonFields } from './PersonFields';
import { useInvalidInputFocus } from './useInvalidInputFocus';
import { usePersonForm } from './usePersonForm';

type Props = {
  title: string;
  personId: string | null;
  profile: PersonProfile;
  fieldDefs: readonly FieldDef[];
  shouldFocusNotes: boolean;
  /** Remounts the form, which then starts from the current `profile` and draft. */
  onReset(): void;
};

export function PersonForm({
  title,
  personId,
  profile,
  fieldDefs,
  shouldFocusNotes,
  onReset,
}: Props): ReactNode {
  const form = usePersonForm(personId, profile, fieldDefs);
  const { formik, savedPersonId, writeError } = form;
  const { scrollViewRef, contentRef, registerInput, focusFirstInvalidInput } =
    useInvalidInputFocus();
  const isSaved = savedPersonId !== undefined;

  useEffect(() => {
    if (savedPersonId === undefined) return;
    if (personId === null) router.replace(`/person/${savedPersonId}`);
    else router.dismissTo(`/person/${savedPersonId}`);
  }, [personId, savedPersonId]);

  // A shortcut can lead to a second form for this person. Saving the older one would revert it.
  const [initialProfile] = useState(profile);
  const isOutdated = !useIsScreenFocused() && !isSaved && profile !== initialProfile;
  useEffect(() => {
    if (isOutdated) onReset();
  }, [isOutdated, onReset]);

  async function handleSave(): Promise<void> {
    await formik.submitForm();
    focusFirstInvalidInput(await formik.validateForm());
  }

  function handleDiscardDraft(): void {
    form.deleteDraft();
    onReset();
  }

  return (
    <Screen>
      <ScreenHeader title={title} dismissKind="close">
        <Button variant="plain" label="Save" isDisabled={isSaved} onPress={handleSave} />
      </ScreenHeader>
      {writeError !== undefined && <WriteErrorBanner error={writeError} />}
      <ScreenScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {form.isRestoredFromDraft && (
            <Notice
              icon="time-outline"
              title="Your unsaved changes are back"
              message="Save to keep them."
              action={{ label: 'Discard changes', onPress: handleDiscardDraft }}
            />
          )}
          <PersonFields
            personId={savedPersonId ?? personId}
            form={form}
            fieldDefs={fieldDefs}
            shouldFocusNotes={shouldFocusNotes}
            registerInput={registerInput}
          />
        </View>
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isSaved} onDiscard={form.deleteDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
