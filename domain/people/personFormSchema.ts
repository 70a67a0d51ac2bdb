import { object, string, type AnyObjectSchema, type StringSchema } from 'yup';

import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { parseFieldValue } from '../fields/fieldValues';
import { overdueDaysSchema } from '../overdueDaysSchema';
import type { FieldType } from '../types';
import { createNameSchema } from '../validation';
import type { FieldContext } from './personForm';

/** Looser than yup's `email()`, which rejects addresses in non-Latin scripts. */
const EMAIL_PATTERN = /^\S+@\S+$/;

function createFieldTextSchema(type: FieldType, decimalSeparator: string): StringSchema {
  return string().test('fieldValue', (text = '', { createError }) => {
    const result = parseFieldValue(type, text, decimalSeparator);
    return 'errorMessage' in result ? createError({ message: result.errorMessage }) : true;
  });
}

export function createPersonFormSchema({
  fieldDefs,
  decimalSeparator,
}: FieldContext): AnyObjectSchema {
  const fieldSchemaEntries = fieldDefs.map(({ id, type }) => [
    id,
    createFieldTextSchema(type, decimalSeparator),
  ]);
  return object({
    name: createNameSchema(MAX_PERSON_NAME_LENGTH),
    fieldTexts: object(Object.fromEntries(fieldSchemaEntries)),
    email: string().trim().matches(EMAIL_PATTERN, {
      message: 'Enter an address like name@example.com.',
      excludeEmptyString: true,
    }),
    overdueDaysText: string().when('overdueMode', { is: 'custom', then: () => overdueDaysSchema }),
  });
}
