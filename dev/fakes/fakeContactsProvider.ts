import type { DeviceContact } from '../../domain/contacts/contactIdentity';
import {
  canReadContacts,
  type ContactsAccess,
  type ContactsProvider,
} from '../../services/contactsProvider';
import { createContacts } from '../datasets/createContacts';

export type FakeContactsProvider = ContactsProvider & {
  contacts: DeviceContact[];
  access: ContactsAccess;
  /** The user's answer to the permission prompt. */
  promptResult: ContactsAccess;
  /** With limited access, only this many of `contacts` are readable. */
  sharedContactCount: number;
  /** The user's choice in the system picker; null cancels it. */
  pickedContactId: string | null;
  settingsOpenCount: number;
};

const CONTACT_COUNT = 200;
const SHARED_BATCH_SIZE = 5;

export function createFakeContactsProvider(): FakeContactsProvider {
  const fake: FakeContactsProvider = {
    contacts: createContacts(CONTACT_COUNT),
    access: 'undetermined',
    promptResult: 'granted',
    sharedContactCount: SHARED_BATCH_SIZE,
    pickedContactId: '8',
    settingsOpenCount: 0,

    getAccess: async () => fake.access,
    async requestAccess() {
      if (fake.access === 'undetermined') fake.access = fake.promptResult;
      return fake.access;
    },
    async extendLimitedAccess() {
      fake.sharedContactCount += SHARED_BATCH_SIZE;
    },
    async listContacts() {
      if (!canReadContacts(fake.access)) throw new Error(`Contacts access is ${fake.access}`);
      return fake.contacts.slice(
        0,
        fake.access === 'limited' ? fake.sharedContactCount : undefined,
      );
    },
    async pickContact() {
      if (fake.pickedContactId === null) return null;
      const contact = (await fake.listContacts()).find(({ id }) => id === fake.pickedContactId);
      if (contact === undefined) throw new Error(`Contact ${fake.pickedContactId} is not readable`);
      return contact;
    },
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
