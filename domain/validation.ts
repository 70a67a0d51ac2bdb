import { string, type StringSchema } from 'yup';

import { countCodePoints, sanitizeText } from './text';

/** Validates optional text as it will be stored: sanitized, trimmed and counted in code points. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .ensure()
    .transform((text: string) => sanitizeText(text).trim())
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer.`,
      (text) => countCodePoints(text) <= maxLength,
    );
}

export function createNameSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength).required('Enter a name.');
}
