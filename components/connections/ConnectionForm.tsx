import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { ConnectionInput } from '../../domain/connections/connectionInput';
import { getDistinctNames } from '../../domain/connections/connectionSentence';
import { findConnection } from '../../domain/connections/findConnection';
import { useAppSelector } from '../../store/hooks';
import { selectGraph, selectPeopleById } from '../../store/selectors';
import { FormFooter } from '../ui/FormFooter';
import { InlineError } from '../ui/InlineError';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { ConnectionPreview } from './ConnectionPreview';
import { DeleteConnectionButton } from './DeleteConnectionButton';
import { DirectionField } from './DirectionField';
import { DuplicateNotice } from './DuplicateNotice';
import { EndpointFields, type EndpointField } from './EndpointFields';
import { EndpointPicker } from './EndpointPicker';
import { LabelField } from './LabelField';
import { SaveButtons } from './SaveButtons';
import { useConnectionForm, type ConnectionFormValues } from './useConnectionForm';

type Props = {
  /** Absent for a new connection. */
  connectionId?: string;
  initialValues: ConnectionFormValues;
  onSave(input: ConnectionInput): Promise<void>;
};

type PickerState = { field: EndpointField; savedMessage?: string };

export function ConnectionForm({ connectionId, initialValues, onSave }: Props): ReactNode {
  const { form, input, labelUsages, writeErrorMessage, submitForm } = useConnectionForm(
    initialValues,
    onSave,
  );
  const graph = useAppSelector(selectGraph);
  const peopleById = useAppSelector(selectPeopleById);
  const [picker, setPicker] = useState<PickerState | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  const isNew = connectionId === undefined;
  const source = peopleById.get(input.sourceId);
  const target = peopleById.get(input.targetId);
  const storedConnection = findConnection(graph, input.sourceId, input.targetId);
  const duplicate = isFinished || storedConnection?.id === connectionId ? null : storedConnection;

  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  async function handleSave(): Promise<void> {
    if (await submitForm()) setIsFinished(true);
  }

  async function handleSaveAndContinue(): Promise<void> {
    const isSaved = await submitForm();
    if (!isSaved || !source || !target) return;
    form.resetForm({ values: { ...form.values, targetId: '' } });
    const savedMessage = `Connected ${getDistinctNames(source, target).join(' and ')}`;
    setPicker({ field: 'targetId', savedMessage });
  }

  return (
    <Screen>
      <ScreenHeader title={isNew ? 'Add connection' : 'Edit connection'} dismissKind="close">
        {!isNew && (
          <DeleteConnectionButton
            connectionId={connectionId}
            onDeleted={() => setIsFinished(true)}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <ConnectionPreview
          source={source}
          target={target}
          label={input.label}
          direction={input.direction}
        />
        <EndpointFields
          source={source}
          target={target}
          errorMessage={
            form.submitCount > 0 ? (form.errors.sourceId ?? form.errors.targetId) : null
          }
          onPress={(field) => setPicker({ field })}
        />
        <LabelField
          value={form.values.label}
          labelUsages={labelUsages}
          errorMessage={form.errors.label}
          onChangeText={form.handleChange('label')}
          onSuggestionPress={(label) => form.setValues({ ...form.values, label, direction: null })}
        />
        {source && target && input.label !== '' && (
          <DirectionField
            source={source}
            target={target}
            label={input.label}
            value={input.direction}
            onChange={(direction) => form.setFieldValue('direction', direction)}
          />
        )}
      </ScreenScrollView>
      <FormFooter>
        <InlineError message={writeErrorMessage} />
        {source && target && duplicate && (
          <DuplicateNotice connection={duplicate} source={source} target={target} />
        )}
        <SaveButtons
          isDisabled={isFinished}
          onSave={handleSave}
          onSaveAndContinue={isNew ? handleSaveAndContinue : undefined}
        />
      </FormFooter>
      {picker && (
        <EndpointPicker
          oppositeId={picker.field === 'sourceId' ? input.targetId : input.sourceId}
          savedMessage={picker.savedMessage}
          onSelect={(personId) => form.setFieldValue(picker.field, personId)}
          onClose={() => setPicker(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.dirty && !isFinished && duplicate === null} />
    </Screen>
  );
}
