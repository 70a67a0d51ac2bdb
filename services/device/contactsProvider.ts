import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
  type PartialContactDetails,
} from 'expo-contacts';
import { Linking } from 'react-native';

import type { DeviceContact } from '../../domain/contacts/contactIdentity';
import type { ContactsAccess, ContactsProvider } from '../contactsProvider';
import { runExternalActivity } from '../externalActivity';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

function toContactsAccess(permission: ContactsPermissionResponse): ContactsAccess {
  return permission.accessPrivileges === 'limited' ? 'limited' : permission.status;
}

function toDeviceContact(details: PartialContactDetails<typeof FIELDS>): DeviceContact {
  // The native records declare every field but the id as optional, unlike the TypeScript types.
  return {
    id: details.id,
    fullName: details.fullName ?? null,
    company: details.company ?? null,
    phone: details.phones?.[0]?.number ?? null,
    email: details.emails?.[0]?.address ?? null,
  };
}

export const contactsProvider: ContactsProvider = {
  async getAccess() {
    return toContactsAccess(await getPermissionsAsync());
  },

  async requestAccess() {
    return toContactsAccess(await runExternalActivity(requestPermissionsAsync));
  },

  async extendLimitedAccess() {
    await runExternalActivity(() => Contact.presentAccessPicker());
  },

  async listContacts() {
    // No options: iOS rescans the store for each page, and rejects the default `sortOrder` value.
    const allDetails = await Contact.getAllDetails(FIELDS);
    return allDetails.map(toDeviceContact);
  },

  async pickContact() {
    const contact = await runExternalActivity(() => Contact.presentPicker());
    return contact ? toDeviceContact(await contact.getDetails(FIELDS)) : null;
  },

  openSystemSettings: () => Linking.openSettings(),
};
