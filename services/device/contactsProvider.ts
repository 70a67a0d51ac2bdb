import type { ContactsProvider } from '../contactsProvider';

export const contactsProvider: ContactsProvider = {};
