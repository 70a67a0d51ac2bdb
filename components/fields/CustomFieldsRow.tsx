export function CustomFieldsRow(): null {
  return null;
}
