import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { isExternalActivityRunning } from '../externalActivity';
import { contactsProvider } from './contactsProvider';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  Contact: { getAllDetails: jest.fn(), presentPicker: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const EXPECTED_FIELDS = ['fullName', 'company', 'phones', 'emails'];

beforeEach(() => jest.clearAllMocks());

describe('getAccess', () => {
  it.each([
    [{ status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
    [{ status: 'denied' }, 'denied'],
    [{ status: 'granted' }, 'granted'],
    [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  ])('maps %j to %s without prompting', async (permission, expectedAccess) => {
    (getPermissionsAsync as jest.Mock).mockResolvedValue(permission);

    expect(await contactsProvider.getAccess()).toBe(expectedAccess);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('listContacts', () => {
  const getAllDetails = Contact.getAllDetails as jest.Mock;

  it('requests four fields once, without paging or a sort order', async () => {
    getAllDetails.mockResolvedValue([]);

    await contactsProvider.listContacts();

    expect(getAllDetails.mock.calls).toEqual([[EXPECTED_FIELDS]]);
  });

  it('takes the first phone number and e-mail address', async () => {
    const phones = [{ number: '555 0101' }, { number: '555 0102' }];
    const emails = [{ address: 'sam@a.example' }, { address: 'sam@b.example' }];
    getAllDetails.mockResolvedValue([{ id: '7', fullName: 'Sam', company: 'A', phones, emails }]);

    expect(await contactsProvider.listContacts()).toEqual([
      { id: '7', fullName: 'Sam', company: 'A', phone: '555 0101', email: 'sam@a.example' },
    ]);
  });

  it('maps absent fields to null', async () => {
    getAllDetails.mockResolvedValue([{ id: '7', phones: null, emails: [] }]);

    expect(await contactsProvider.listContacts()).toEqual([
      { id: '7', fullName: null, company: null, phone: null, email: null },
    ]);
  });
});

describe('pickContact', () => {
  it('requests four fields of the picked contact', async () => {
    const getDetails = jest.fn().mockResolvedValue({ id: '7' });
    (Contact.presentPicker as jest.Mock).mockResolvedValue({ getDetails });

    await contactsProvider.pickContact();

    expect(getDetails.mock.calls).toEqual([[EXPECTED_FIELDS]]);
  });

  it('resolves to null if the picker is cancelled', async () => {
    (Contact.presentPicker as jest.Mock).mockResolvedValue(null);

    expect(await contactsProvider.pickContact()).toBeNull();
  });
});

it.each([
  ['requestAccess', requestPermissionsAsync],
  ['pickContact', Contact.presentPicker],
  ['extendLimitedAccess', Contact.presentAccessPicker],
] as const)('%s runs as an external activity', async (method, nativeFunction) => {
  const wasRunning = new Promise((resolve) => {
    (nativeFunction as jest.Mock).mockImplementation(async () => {
      resolve(isExternalActivityRunning());
      return { status: 'granted', getDetails: async () => ({ id: '7' }) };
    });
  });

  await contactsProvider[method]();

  expect(await wasRunning).toBe(true);
});
