import type { DeviceContact } from '../domain/contacts/contactIdentity';

/** "limited" exists from iOS 18: the app can read only the contacts that the user has shared. */
export type ContactsAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export type ContactsProvider = {
  /** Never prompts. */
  getAccess(): Promise<ContactsAccess>;
  /** Prompts, unless access is granted or the system no longer allows a prompt. */
  requestAccess(): Promise<ContactsAccess>;
  /** Lets the user share more contacts. Requires limited access. */
  extendLimitedAccess(): Promise<void>;
  /** Returns every readable contact, in no particular order. Requires access. */
  listContacts(): Promise<DeviceContact[]>;
  /**
   * Opens the system picker and resolves to null if it is cancelled. Requires access. With limited
   * access, it rejects if the picked contact has not been shared.
   */
  pickContact(): Promise<DeviceContact | null>;
  openSystemSettings(): Promise<void>;
};

export function canReadContacts(access: ContactsAccess): boolean {
  return access === 'granted' || access === 'limited';
}
