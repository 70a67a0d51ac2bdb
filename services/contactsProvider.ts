export type ContactsProvider = object;
