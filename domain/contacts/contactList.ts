import { normalizeSearchText } from '../search/normalizeSearchText';
import { splitSearchQuery } from '../search/splitSearchQuery';
import {
  cleanContactText,
  toContactIdentity,
  type ContactIdentity,
  type DeviceContact,
} from './contactIdentity';
import { buildContactIndex, hasMatch } from './contactIndex';

export type ListedContact = {
  id: string;
  identity: ContactIdentity;
  /** Shown and searched, but not stored. */
  company: string | null;
  /** The normalized name, followed by the normalized company. */
  searchText: string;
};

function toListedContact(contact: DeviceContact): ListedContact {
  const identity = toContactIdentity(contact);
  const company = cleanContactText(contact.company);
  const searchText = normalizeSearchText(`${identity.name}\n${company ?? ''}`);
  return { id: contact.id, identity, company, searchText };
}

/** Compares code units: a collator would make a native call for each of 60,000 comparisons. */
function compareSearchText(first: ListedContact, second: ListedContact): number {
  if (first.searchText === second.searchText) return 0;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Sorts by name, ignoring case and accents. Names that start with a digit or "+" come last. */
export function buildContactList(contacts: readonly DeviceContact[]): ListedContact[] {
  const sortedContacts = contacts.map(toListedContact).sort(compareSearchText);
  return sortedContacts
    .filter(({ searchText }) => searchText >= 'a')
    .concat(sortedContacts.filter(({ searchText }) => searchText < 'a'));
}

/** Returns the contacts whose name and company contain every word of `query`. */
export function searchContacts(contacts: readonly ListedContact[], query: string): ListedContact[] {
  const terms = splitSearchQuery(query);
  return contacts.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}

export function findImportedContactIds(
  contacts: readonly ListedContact[],
  people: readonly ContactIdentity[],
): Set<string> {
  const index = buildContactIndex(people);
  const importedContacts = contacts.filter(({ identity }) => hasMatch(index, identity));
  return new Set(importedContacts.map(({ id }) => id));
}
