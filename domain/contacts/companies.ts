import type { ListedContact } from './contactList';

export type Company = { name: string; contactIds: string[] };

/** Returns the companies of `contacts`, the largest first. Names are compared ignoring case. */
export function groupContactsByCompany(contacts: readonly ListedContact[]): Company[] {
  const companiesByKey = new Map<string, Company>();
  contacts.forEach(({ id, company: name }) => {
    if (name === null) return;
    const key = name.toLowerCase();
    const company = companiesByKey.get(key) ?? { name, contactIds: [] };
    company.contactIds.push(id);
    companiesByKey.set(key, company);
  });
  return [...companiesByKey.values()].sort(
    (first, second) => second.contactIds.length - first.contactIds.length,
  );
}

/** Returns the name of the company that all of `contacts` belong to, if there is one. */
export function findCommonCompanyName(contacts: readonly ListedContact[]): string | null {
  const commonCompany = groupContactsByCompany(contacts).find(
    ({ contactIds }) => contactIds.length === contacts.length,
  );
  return commonCompany?.name ?? null;
}
