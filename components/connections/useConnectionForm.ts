import { useFormik } from 'formik';
import { useMemo, useState } from 'react';

import { DuplicateConnectionError } from '../../db/connectionRepository';
import {
  connectionSchema,
  type ConnectionInput,
  type LabelDirection,
} from '../../domain/connections/connectionInput';
import {
  inferLabelDirection,
  listLabelUsages,
  type LabelUsage,
} from '../../domain/connections/labelSuggestions';
import { useAppSelector } from '../../store/hooks';
import { selectConnections } from '../../store/selectors';
import { describeWriteError } from '../ui/describeWriteError';
import { useToast } from '../ui/ToastHost';
import { DUPLICATE_CONNECTION_MESSAGE } from './DuplicateNotice';

/** `sourceId` and `targetId` are empty until a person is chosen. */
export type ConnectionFormValues = Omit<ConnectionInput, 'direction'> & {
  /** Null follows the label's usual direction. */
  direction: LabelDirection | null;
};

type ConnectionFormState = {
  form: ReturnType<typeof useFormik<ConnectionFormValues>>;
  /** The form's values, with the direction resolved. */
  input: ConnectionInput;
  labelUsages: LabelUsage[];
  writeErrorMessage: string | null;
  /** Resolves to whether the values were valid and stored. */
  submitForm(): Promise<boolean>;
};

export function useConnectionForm(
  initialValues: ConnectionFormValues,
  saveConnection: (input: ConnectionInput) => Promise<void>,
): ConnectionFormState {
  const { showToast } = useToast();
  const connections = useAppSelector(selectConnections);
  const labelUsages = useMemo(() => listLabelUsages(connections), [connections]);
  const [writeError, setWriteError] = useState<unknown>(null);

  function resolveInput(values: ConnectionFormValues): ConnectionInput {
    const label = values.label.trim();
    const direction = values.direction ?? inferLabelDirection(labelUsages, label);
    return { ...values, label, direction };
  }

  async function handleSubmit(values: ConnectionFormValues): Promise<boolean> {
    setWriteError(null);
    try {
      await saveConnection(resolveInput(values));
      return true;
    } catch (error) {
      if (error instanceof DuplicateConnectionError) showToast(DUPLICATE_CONNECTION_MESSAGE);
      else setWriteError(error);
      return false;
    }
  }

  const form = useFormik({
    initialValues,
    validationSchema: connectionSchema,
    onSubmit: handleSubmit,
  });

  return {
    form,
    input: resolveInput(form.values),
    labelUsages,
    writeErrorMessage: describeWriteError(writeError),
    submitForm: async () => (await form.submitForm()) === true,
  };
}
