import { act, fireEvent, screen } from '@testing-library/react-native';

import { interceptStatements } from '../../../dev/fakes/interceptStatements';
import { openNodeConnection } from '../../../dev/node/openNodeConnection';
import { advanceClock } from '../../../test/advanceClock';
import { buildPerson } from '../../../test/builders';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { emitAppStateChange } from '../../../test/emitAppStateChange';
import { pressButton } from '../../../test/pressButton';
import { pushRoute } from '../../../test/pushRoute';
import { renderApp } from '../../../test/renderApp';
import * as notFoundModule from '../PersonNotFoundScreen';
import * as fieldsModule from './PersonFields';

const DATA = { people: [buildPerson()] };

afterEach(() => jest.restoreAllMocks());

async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

it('opens a new person after Save, without a not-found screen in between', async () => {
  const renderNotFound = jest.spyOn(notFoundModule, 'PersonNotFoundScreen');
  await renderApp('/person/new');
  await typeText('Name', 'Eli Stone');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Eli Stone' })).toBeOnTheScreen();
  expect(renderNotFound).not.toHaveBeenCalled();
});

it('shows a notice for a name that another person has', async () => {
  await renderApp('/person/new', { data: DATA });

  await typeText('Name', ' sam rivera');

  expect(screen.getByText('Someone else has this name')).toBeOnTheScreen();
});

it('shows no notice for the name of the person being edited', async () => {
  await renderApp('/person/sam/edit', { data: DATA });

  await screen.findByDisplayValue('Sam Rivera');

  expect(screen.queryByText('Someone else has this name')).toBeNull();
});

it('shows the error of a failed write and keeps the input', async () => {
  const connection = openNodeConnection();
  await createTestDatabase(DATA, connection);
  const failingConnection = interceptStatements(connection, (source) => {
    if (source.startsWith('UPDATE people')) throw new Error('database or disk is full');
  });
  await renderApp('/person/sam/edit', { connection: failingConnection });
  await typeText('Name', 'Samuel');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samuel');
});

it('does not re-render while changed notes of 100,000 characters are typed and drafted', async () => {
  const notes = 'x'.repeat(100_000);
  const renderFields = jest.spyOn(fieldsModule, 'PersonFields');
  await renderApp('/person/sam/edit', { data: DATA });
  await typeText('Notes', notes);
  expect(renderFields).toHaveBeenCalled();
  renderFields.mockClear();

  await typeText('Notes', `${notes}y`);
  await typeText('Notes', `${notes}yz`);
  await advanceClock(3000);

  expect(renderFields).not.toHaveBeenCalled();
});

it.each([
  ['a pause in typing', () => advanceClock(1000)],
  ['going to the background', () => emitAppStateChange('background')],
  ['opening the app switcher', () => emitAppStateChange('inactive')],
])('restores the input of an app that was terminated after %s', async (_description, trigger) => {
  const { connection } = await renderApp('/person/new');
  await typeText('Name', 'Eli Stone');
  await typeText('Notes', 'Met on the train.');

  await trigger();
  screen.unmount();
  await renderApp('/person/new', { connection });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Eli Stone');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Met on the train.');
});

it('keeps no draft of a change that was undone just before the form closed', async () => {
  await renderApp('/person/sam', { data: DATA });
  await pressButton('Edit person');
  await typeText('Name', 'Samuel');
  await advanceClock(1000);

  await typeText('Name', 'Sam Rivera');
  await pressButton('Close');
  await pressButton('Edit person');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sam Rivera');
});

it('asks when a screen above the changed form leaves for the map', async () => {
  await renderApp('/person/new', { data: DATA });
  await typeText('Name', 'Eli Stone');
  await pushRoute('/person/sam');

  await pressButton('Show on map');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows the values that a second form saved while it covered this one', async () => {
  await renderApp('/person/sam/edit', { data: DATA });
  await screen.findByDisplayValue('Sam Rivera');
  await pushRoute('/person/sam');
  await pushRoute('/person/sam/edit');
  await typeText('Name', 'Samuel');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Samuel' });

  await pressButton('Back');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Samuel');
});
