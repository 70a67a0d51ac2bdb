import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import type { ContactsAccess } from '../../services/contactsProvider';
import { renderWithProviders } from '../../test/renderApp';
import { ContactsAccessRow } from './ContactsAccessRow';

async function renderRow(access: ContactsAccess) {
  const fakes = createFakeServices();
  fakes.contactsProvider.access = access;
  await renderWithProviders(<ContactsAccessRow />, { fakes });
  return fakes.contactsProvider;
}

it.each([
  ['undetermined', 'Not asked yet'],
  ['granted', 'Allowed'],
  ['limited', 'Some contacts'],
  ['denied', 'Not allowed'],
] as const)('shows access %s as "%s"', async (access, expectedText) => {
  await renderRow(access);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the system settings once the permission has been asked for', async () => {
  const contactsProvider = await renderRow('denied');

  fireEvent.press(await screen.findByRole('button', { name: /Contacts access/ }));

  expect(contactsProvider.settingsOpenCount).toBe(1);
});
