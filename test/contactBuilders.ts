import type { ContactIdentity, DeviceContact } from '../domain/contacts/contactIdentity';

export function buildDeviceContact(overrides: Partial<DeviceContact> = {}): DeviceContact {
  const id = overrides.fullName ?? '1';
  return { id, fullName: null, company: null, phone: null, email: null, ...overrides };
}

export function buildContactIdentity(overrides: Partial<ContactIdentity> = {}): ContactIdentity {
  return { name: 'Sam Rivera', phone: null, email: null, contactRef: '1', ...overrides };
}
