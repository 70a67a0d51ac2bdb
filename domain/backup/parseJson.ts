import { COLUMN_RULES } from './columnRules';
import { DamagedBackupError, TruncatedBackupError, UnrecognizedBackupError } from './errors';

const TOP_LEVEL_KEYS = ['schemaVersion', 'exportedAt', ...Object.keys(COLUMN_RULES)];

/** Like `JSON.parse`, but its error tells a truncated backup from a damaged one or another file. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not kept as the cause, because its message can quote the user's data.
    throw classifySyntaxError(text);
  }
}

function classifySyntaxError(text: string): Error {
  if (text === '') return new TruncatedBackupError('text is empty');
  if (!resemblesBackup(text)) return new UnrecognizedBackupError('text is not JSON');
  if (hasUnclosedObject(text)) {
    return new TruncatedBackupError(`text ends inside an object at index ${text.length}`);
  }
  return new DamagedBackupError('text has a JSON syntax error', { section: 'syntax' });
}

function resemblesBackup(text: string): boolean {
  return text.startsWith('{') && TOP_LEVEL_KEYS.some((key) => text.includes(`"${key}"`));
}

function hasUnclosedObject(text: string): boolean {
  const textWithoutStrings = text.replace(/\\./g, '').replace(/"[^"]*"?/g, '');
  return textWithoutStrings.split('{').length > textWithoutStrings.split('}').length;
}
