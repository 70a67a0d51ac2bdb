import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '../../test/advanceClock';
import { buildEntry, buildPerson } from '../../test/builders';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { pressButton } from '../../test/pressButton';
import { pushRoute } from '../../test/pushRoute';
import { ENTRY_PATH, renderEntryScreen, typeEntryText } from '../../test/renderEntryScreen';
import * as appTextModule from '../ui/AppText';

const LONG_TEXT = 'x'.repeat(100_000);

afterEach(() => jest.restoreAllMocks());

it('saves within 2 seconds and shows that it has', async () => {
  const { getStoredContent } = await renderEntryScreen();

  typeEntryText('Lunch');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceClock(2000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(await getStoredContent()).toMatchObject({ text: 'Lunch' });
});

it.each(['inactive', 'background'] as const)(
  'saves when the app state becomes %s',
  async (status) => {
    const { getStoredContent } = await renderEntryScreen();

    typeEntryText('Lunch');
    await emitAppStateChange(status);
    await advanceClock();

    expect(await getStoredContent()).toMatchObject({ text: 'Lunch' });
  },
);

it('saves on leaving, so the journal shows the text', async () => {
  await renderEntryScreen();

  typeEntryText('Lunch');
  await pressButton('Back');

  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

it('leaves one screen if Back is tapped twice during the save', async () => {
  await renderEntryScreen({}, '/fields');
  await pushRoute(ENTRY_PATH);
  typeEntryText('Lunch');
  const backButton = screen.getByRole('button', { name: 'Back' });

  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await advanceClock();

  expect(screen.getByText('Custom fields')).toBeOnTheScreen();
});

it('shows the latest text when the entry is reopened', async () => {
  await renderEntryScreen({ entries: [buildEntry({ text: 'Lunch' })] });
  typeEntryText('Dinner');
  await pressButton('Back');

  await pushRoute(ENTRY_PATH);

  expect(screen.getByLabelText('The day')).toHaveProp('defaultValue', 'Dinner');
});

it('shows the text that a second editor of the same date saved', async () => {
  await renderEntryScreen({ entries: [buildEntry({ text: 'Lunch' })] });
  await pushRoute(ENTRY_PATH);
  typeEntryText('Dinner');

  await pressButton('Back');
  await advanceClock();

  expect(screen.getByLabelText('The day')).toHaveProp('defaultValue', 'Dinner');
});

it('re-renders no text but the save state while 100,000 characters are edited', async () => {
  await renderEntryScreen({
    people: [buildPerson()],
    entries: [buildEntry({ id: 'long', text: LONG_TEXT })],
    entryPeople: [{ entryId: 'long', personId: 'sam', note: null }],
  });
  const renderText = jest.spyOn(appTextModule, 'AppText');

  ['a', 'ab', 'abc'].forEach((suffix) => typeEntryText(LONG_TEXT + suffix));
  await advanceClock(2000);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['Saving…', 'Saved']);
});

it('refetches no query after an autosave', async () => {
  const { onStatement } = await renderEntryScreen();
  onStatement.mockClear();

  typeEntryText('Lunch');
  await advanceClock(2000);

  const statements = onStatement.mock.calls.map(([source]) => source);
  expect(statements).toContain('COMMIT');
  expect(statements.slice(statements.indexOf('COMMIT')).join()).not.toContain('SELECT');
});

describe('after a failed save', () => {
  async function renderFailedSave() {
    const result = await renderEntryScreen({ people: [buildPerson()] });
    result.onStatement.mockImplementation((source) => {
      if (source === 'COMMIT') throw new Error('database or disk is full');
    });
    typeEntryText('Lunch');
    await advanceClock(2000);
    return result;
  }

  it('shows the cause and keeps the text', async () => {
    await renderFailedSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByLabelText('The day')).toHaveDisplayValue('Lunch');
  });

  it.each([
    ['on request', () => pressButton('Try again')],
    ['by itself', () => advanceClock(5000)],
  ])('retries %s', async (_description, triggerRetry) => {
    const { onStatement, getStoredContent } = await renderFailedSave();
    onStatement.mockReset();

    await triggerRetry();

    expect(await getStoredContent()).toMatchObject({ text: 'Lunch' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stays if the user chooses to keep editing', async () => {
    await renderFailedSave();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('The day')).toHaveDisplayValue('Lunch');
  });

  it('asks when a screen above the entry leaves for the map', async () => {
    await renderFailedSave();
    await pushRoute('/person/sam');

    await pressButton('Show on map');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('leaves if the user confirms', async () => {
    await renderFailedSave();

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Your journal starts today')).toBeOnTheScreen();
  });
});
