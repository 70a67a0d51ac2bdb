import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { sanitizeText, trimToNull } from '../text';
import type { Person } from '../types';

/** An entry of the address book, with its first phone number and e-mail address. */
export type DeviceContact = {
  id: string;
  fullName: string | null;
  company: string | null;
  phone: string | null;
  email: string | null;
};

/** All that is stored of a contact. */
export type ContactIdentity = Pick<Person, 'name' | 'phone' | 'email' | 'contactRef'>;

const FALLBACK_NAME = 'Unnamed contact';

/** Returns `text` as one storable line, or null if it is blank. */
export function cleanContactText(text: string | null): string | null {
  return text === null ? null : trimToNull(sanitizeText(text).replaceAll('\n', ' '));
}

function truncateName(name: string): string {
  if (name.length <= MAX_PERSON_NAME_LENGTH) return name;
  return Array.from(name).slice(0, MAX_PERSON_NAME_LENGTH).join('').trimEnd();
}

/** The name falls back to the company, the e-mail address and the phone number, in that order. */
export function toContactIdentity(contact: DeviceContact): ContactIdentity {
  const phone = cleanContactText(contact.phone);
  const email = cleanContactText(contact.email);
  const name =
    cleanContactText(contact.fullName) ?? cleanContactText(contact.company) ?? email ?? phone;
  return { name: truncateName(name ?? FALLBACK_NAME), phone, email, contactRef: contact.id };
}
