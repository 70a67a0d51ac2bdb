import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ContactIdentity } from './contactIdentity';

/** The match keys of the contacts that are already stored as people. */
type ContactIndex = Set<string>;

/**
 * Two identities are the same contact if they share a key. Each key joins two values, because
 * contact ids repeat across phones, names repeat, and colleagues share a phone number.
 */
export function listMatchKeys({ name, phone, email, contactRef }: ContactIdentity): string[] {
  const nameKey = `name:${normalizeSearchText(name)}`;
  const phoneDigits = phone?.replace(/\D+/g, '');
  const addressKeys: string[] = [];
  if (phoneDigits) addressKeys.push(`phone:${phoneDigits}`);
  if (email) addressKeys.push(`email:${email.toLowerCase()}`);

  const keysWithName = addressKeys.map((key) => `${nameKey}\n${key}`);
  if (contactRef === null) return keysWithName;
  const keysWithRef = addressKeys.concat(nameKey).map((key) => `ref:${contactRef}\n${key}`);
  return keysWithName.concat(keysWithRef);
}

export function buildContactIndex(identities: readonly ContactIdentity[]): ContactIndex {
  return new Set(identities.flatMap(listMatchKeys));
}

export function hasMatch(index: ContactIndex, matchKeys: readonly string[]): boolean {
  return matchKeys.some((key) => index.has(key));
}

/** Returns `contacts` without those that match one of `people` or an earlier contact. */
export function removeDuplicateContacts(
  contacts: readonly ContactIdentity[],
  people: readonly ContactIdentity[],
): ContactIdentity[] {
  const index = buildContactIndex(people);
  const uniqueContacts: ContactIdentity[] = [];
  for (const contact of contacts) {
    const matchKeys = listMatchKeys(contact);
    if (hasMatch(index, matchKeys)) continue;
    matchKeys.forEach((key) => index.add(key));
    uniqueContacts.push(contact);
  }
  return uniqueContacts;
}
