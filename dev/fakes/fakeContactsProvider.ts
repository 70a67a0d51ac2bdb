import type { ContactsProvider } from '../../services/contactsProvider';

export type FakeContactsProvider = ContactsProvider;

export function createFakeContactsProvider(): FakeContactsProvider {
  return {};
}
