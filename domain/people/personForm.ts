import { parseFieldValue, toFieldInputText } from '../fields/fieldValues';
import { parseOverdueDays } from '../overdueDaysSchema';
import { trimToNull } from '../text';
import type { FieldDef } from '../types';
import type { PersonProfile } from './personProfile';

export type OverdueMode = 'default' | 'custom' | 'never';

/** The state of the form's inputs. The notes are not part of it: their editor is uncontrolled. */
export type PersonFormValues = Pick<
  PersonProfile,
  'name' | 'closeness' | 'groupIds' | 'tagIds' | 'contactRef'
> & {
  /** Keyed by field id. */
  fieldTexts: Partial<Record<string, string>>;
  phone: string;
  email: string;
  overdueMode: OverdueMode;
  overdueDaysText: string;
};

export type FieldContext = { fieldDefs: readonly FieldDef[]; decimalSeparator: string };

function getOverdueMode({ isOverdueExempt, overdueDaysOverride }: PersonProfile): OverdueMode {
  if (isOverdueExempt) return 'never';
  return overdueDaysOverride === null ? 'default' : 'custom';
}

export function toPersonFormValues(
  profile: PersonProfile,
  { fieldDefs, decimalSeparator }: FieldContext,
): PersonFormValues {
  const fieldTextEntries = fieldDefs.map(({ id, type }) => [
    id,
    toFieldInputText(type, profile.fieldValues[id] ?? '', decimalSeparator),
  ]);
  return {
    name: profile.name,
    closeness: profile.closeness,
    groupIds: profile.groupIds,
    tagIds: profile.tagIds,
    fieldTexts: Object.fromEntries(fieldTextEntries),
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    contactRef: profile.contactRef,
    overdueMode: getOverdueMode(profile),
    overdueDaysText: String(profile.overdueDaysOverride ?? ''),
  };
}

/** `values` must satisfy `createPersonFormSchema`. */
export function toPersonProfile(
  values: PersonFormValues,
  notes: string,
  { fieldDefs, decimalSeparator }: FieldContext,
): PersonProfile {
  const fieldValueEntries = fieldDefs.flatMap(({ id, type }) => {
    const result = parseFieldValue(type, values.fieldTexts[id] ?? '', decimalSeparator);
    if ('errorMessage' in result) throw new Error(`The text of field ${id} is not a valid ${type}`);
    return result.value === null ? [] : [[id, result.value]];
  });
  return {
    name: values.name.trim(),
    closeness: values.closeness,
    groupIds: values.groupIds,
    tagIds: values.tagIds,
    fieldValues: Object.fromEntries(fieldValueEntries),
    notes,
    phone: trimToNull(values.phone),
    email: trimToNull(values.email),
    contactRef: values.contactRef,
    overdueDaysOverride:
      values.overdueMode === 'custom' ? parseOverdueDays(values.overdueDaysText) : null,
    isOverdueExempt: values.overdueMode === 'never',
  };
}
