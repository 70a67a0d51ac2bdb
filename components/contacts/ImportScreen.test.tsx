import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildDeviceContact } from '../../test/contactBuilders';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

const CONTACTS = ['Ada', 'Bea'].map((fullName) => buildDeviceContact({ fullName }));

async function renderWithAllSelected() {
  const fakes = createFakeServices();
  fakes.contactsProvider.contacts = CONTACTS;
  await renderApp('/import', { fakes });
  await pressButton('Select all');
  return fakes.contactsProvider;
}

describe('on return to the foreground', () => {
  it('stops counting a selected contact that was deleted', async () => {
    const contactsProvider = await renderWithAllSelected();
    contactsProvider.contacts = [CONTACTS[0]];

    await emitAppStateChange('active');

    expect(screen.getByRole('button', { name: 'Import 1' })).toBeOnTheScreen();
  });

  it('keeps the selection if the contacts cannot be reloaded', async () => {
    const contactsProvider = await renderWithAllSelected();
    jest.spyOn(contactsProvider, 'listContacts').mockRejectedValue(new Error('Injected failure'));

    await emitAppStateChange('active');

    expect(screen.getByRole('button', { name: 'Import 2' })).toBeOnTheScreen();
  });
});
