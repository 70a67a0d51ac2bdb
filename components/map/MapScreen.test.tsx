import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';

import type { SqlConnection } from '../../db/sqlConnection';
import { buildPerson } from '../../test/builders';
import { renderApp } from '../../test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const HINT = 'Hold one person, then tap another to connect them.';
const SAM = buildPerson({ id: 'sam', name: 'Sam Rivera', x: 0, y: -20 });
const ADA = buildPerson({ id: 'ada', name: 'Ada Lin' });

async function reportLayout(testId: string, height: number) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height } };
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent });
}

async function renderMap(options: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/', options);
  await reportLayout('map-screen', 780);
  await reportLayout('map-filter-bar', 56);
  await reportLayout('map-controls', 176);
  return app;
}

function readPosition(connection: SqlConnection, personId: string) {
  return connection.getAllAsync('SELECT x, y FROM people WHERE id = ?', [personId]);
}

async function startConnecting(name: RegExp) {
  const label = await screen.findByRole('button', { name });
  fireEvent(label, 'accessibilityAction', { nativeEvent: { actionName: 'connect' } });
}

it('places a new person without moving a saved one', async () => {
  const { connection } = await renderMap({ data: { people: [SAM, ADA] } });

  await screen.findByText('Ada Lin');

  expect(await readPosition(connection, 'sam')).toEqual([{ x: 0, y: -20 }]);
});

it('places nobody while another screen covers the map', async () => {
  const { connection } = await renderMap({ data: { people: [SAM] } });
  act(() => router.push('/person/new'));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada Lin');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('heading', { name: 'Ada Lin' });

  const unplacedPeople = await connection.getAllAsync(
    'SELECT name FROM people WHERE x IS NULL',
    [],
  );
  expect(unplacedPeople).toEqual([{ name: 'Ada Lin' }]);
});

it('shows no connection hint for a single person', async () => {
  await renderMap({ data: { people: [SAM] } });

  await screen.findByText('Sam Rivera');

  expect(screen.queryByText(HINT)).toBeNull();
});

it('shows the connection hint once two people exist', async () => {
  await renderMap({ data: { people: [SAM, ADA] } });

  expect(await screen.findByText(HINT)).toBeOnTheScreen();
});

it('lets a screen reader start a connection', async () => {
  await renderMap({ data: { people: [SAM, ADA] } });

  await startConnecting(/^Ada Lin/);

  expect(screen.getByText('Tap someone Ada knows')).toBeOnTheScreen();
});

it('plays a haptic when a person is selected', async () => {
  await renderMap({ data: { people: [SAM, ADA] } });
  jest.mocked(impactAsync).mockClear();

  await startConnecting(/^Ada Lin/);

  expect(impactAsync).toHaveBeenCalledWith('medium');
});
