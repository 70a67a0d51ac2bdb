export function ContactsAccessRow(): null {
  return null;
}
