import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ContactIdentity } from './contactIdentity';

/** The contacts that are already stored as people. `names` are normalized. */
type ContactIndex = { matchKeys: Set<string>; names: Set<string>; contactRefs: Set<string | null> };

/**
 * Two identities are the same contact if they share a key. Each key joins two values, because
 * contact ids repeat across phones, names repeat, and colleagues share a phone number.
 */
function listMatchKeys({ name, phone, email, contactRef }: ContactIdentity): string[] {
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

function addIdentity(index: ContactIndex, identity: ContactIdentity): void {
  listMatchKeys(identity).forEach((key) => index.matchKeys.add(key));
  index.names.add(normalizeSearchText(identity.name));
  index.contactRefs.add(identity.contactRef);
}

export function buildContactIndex(identities: readonly ContactIdentity[]): ContactIndex {
  const index: ContactIndex = { matchKeys: new Set(), names: new Set(), contactRefs: new Set() };
  identities.forEach((identity) => addIdentity(index, identity));
  return index;
}

export function hasMatch(index: ContactIndex, identity: ContactIdentity): boolean {
  // Every key contains a name or a `contactRef`, so most contacts need no keys built.
  const isCandidate =
    index.contactRefs.has(identity.contactRef) ||
    index.names.has(normalizeSearchText(identity.name));
  return isCandidate && listMatchKeys(identity).some((key) => index.matchKeys.has(key));
}

/** Returns `contacts` without those that match one of `people` or an earlier contact. */
export function removeDuplicateContacts(
  contacts: readonly ContactIdentity[],
  people: readonly ContactIdentity[],
): ContactIdentity[] {
  const index = buildContactIndex(people);
  const uniqueContacts: ContactIdentity[] = [];
  for (const contact of contacts) {
    if (hasMatch(index, contact)) continue;
    addIdentity(index, contact);
    uniqueContacts.push(contact);
  }
  return uniqueContacts;
}
