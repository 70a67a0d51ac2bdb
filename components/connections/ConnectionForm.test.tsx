import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { SqlConnection } from '../../db/sqlConnection';
import type { Snapshot } from '../../domain/types';
import { buildConnection, buildPerson } from '../../test/builders';
import { renderApp } from '../../test/renderApp';

const SAM = buildPerson({ id: 'sam', name: 'Sam Rivera' });
const PRIYA = buildPerson({ id: 'priya', name: 'Priya Nair' });
const NEW_CONNECTION_PATH = '/connection/new?sourceId=sam&targetId=priya';

function renderForm(data: Partial<Snapshot> = {}, path = NEW_CONNECTION_PATH) {
  return renderApp(path, { data: { people: [SAM, PRIYA], ...data } });
}

async function enterLabel(label: string) {
  await userEvent.paste(await screen.findByLabelText('How they connect'), label);
}

async function pressControl(role: string, name: string) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function listStoredLabels(connection: SqlConnection) {
  return connection.getAllAsync('SELECT label, labelSourcePersonId FROM connections', []);
}

it('stores the direction chosen under "Reads as"', async () => {
  const { connection } = await renderForm();
  await enterLabel('mentors');

  await pressControl('radio', 'Priya mentors Sam');
  await pressControl('button', 'Save');

  await waitFor(async () =>
    expect(await listStoredLabels(connection)).toEqual([
      { label: 'mentors', labelSourcePersonId: 'priya' },
    ]),
  );
});

it('replaces the chosen direction with the usual one of a suggestion', async () => {
  await renderForm();
  await pressControl('checkbox', 'introduced by');
  await pressControl('radio', 'Priya introduced by Sam');

  await pressControl('checkbox', 'colleague');

  expect(screen.getByRole('radio', { name: 'Both ways' })).toBeChecked();
});

it('distinguishes the directions between two people with one name', async () => {
  await renderForm({ people: [SAM, { ...PRIYA, name: SAM.name }] });

  await enterLabel('parent of');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /From the first person to the second/,
  );
});

it('rejects a label of 61 characters', async () => {
  const { connection } = await renderForm();
  await enterLabel('x'.repeat(61));

  await pressControl('button', 'Save');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  expect(await listStoredLabels(connection)).toEqual([]);
});

it('counts an emoji as one character', async () => {
  await renderForm();

  await enterLabel('🌻'.repeat(60));

  expect(screen.getByText('60 / 60')).toBeOnTheScreen();
});

it.each(['sam', 'deleted'])('asks for a second person if targetId is "%s"', async (targetId) => {
  await renderForm({}, `/connection/new?sourceId=sam&targetId=${targetId}`);

  await pressControl('button', 'Save');

  expect(await screen.findByText('Choose the two people to connect.')).toBeOnTheScreen();
});

it('keeps the input beside the error of a failed write', async () => {
  const { connection } = await renderForm();
  await enterLabel('mentors');
  await connection.execAsync('PRAGMA query_only = ON');

  await pressControl('button', 'Save');

  expect(await screen.findByText(/This couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('How they connect')).toHaveDisplayValue('mentors');
});

it.each([
  ['sam', 'Sam mentors Priya'],
  ['priya', 'Priya mentors Sam'],
  [null, 'Both ways'],
])(
  'opens a connection whose label subject is %s as "%s"',
  async (labelSourcePersonId, expectedOption) => {
    const connections = [
      buildConnection(['sam', 'priya'], { label: 'mentors', labelSourcePersonId }),
    ];

    await renderForm({ connections }, '/connection/priya-sam');

    expect(await screen.findByRole('radio', { name: expectedOption })).toBeChecked();
  },
);
