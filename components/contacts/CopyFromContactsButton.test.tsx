import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeContactsProvider } from '../../dev/fakes/fakeContactsProvider';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import type { Person } from '../../domain/types';
import { buildPerson } from '../../test/builders';
import { buildDeviceContact } from '../../test/contactBuilders';
import { renderWithProviders } from '../../test/renderApp';
import { CopyFromContactsButton } from './CopyFromContactsButton';

type Options = { provider?: Partial<FakeContactsProvider>; people?: Person[]; personId?: string };

const IMPORTED_PERSON = buildPerson({ contactRef: '7' });

async function pressCopyButton({ provider, people = [], personId }: Options = {}) {
  const onPick = jest.fn();
  const fakes = createFakeServices();
  Object.assign(fakes.contactsProvider, {
    contacts: [buildDeviceContact({ id: '7', fullName: 'Sam Rivera', phone: '555 0143' })],
    pickedContactId: '7',
    ...provider,
  });
  await renderWithProviders(
    <CopyFromContactsButton personId={personId ?? null} onPick={onPick} />,
    {
      fakes,
      data: { people },
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Copy from Contacts' }));
  await act(() => jest.runOnlyPendingTimersAsync());
  return onPick;
}

it('passes on the picked contact', async () => {
  expect(await pressCopyButton()).toHaveBeenCalledWith({
    name: 'Sam Rivera',
    phone: '555 0143',
    email: null,
    contactRef: '7',
  });
});

it('copies a contact again for the person that it was imported as', async () => {
  const onPick = await pressCopyButton({ people: [IMPORTED_PERSON], personId: 'sam' });

  expect(onPick).toHaveBeenCalledTimes(1);
});

it('copies nothing if the picker is cancelled', async () => {
  expect(await pressCopyButton({ provider: { pickedContactId: null } })).not.toHaveBeenCalled();
});

it.each<[string, Options]>([
  ['Kithmap can’t see your contacts', { provider: { promptResult: 'denied' } }],
  ['You haven’t shared this contact', { provider: { access: 'limited', sharedContactCount: 0 } }],
  ['This contact couldn’t be read. Try again.', { provider: { contacts: [] } }],
  ['This contact is already on your map', { people: [IMPORTED_PERSON] }],
])('shows "%s" instead of copying', async (expectedText, options) => {
  const onPick = await pressCopyButton(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(onPick).not.toHaveBeenCalled();
});
