import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '../../test/advanceClock';
import { buildEntry, buildPerson } from '../../test/builders';
import { pressButton } from '../../test/pressButton';
import { pushRoute } from '../../test/pushRoute';
import { ENTRY_PATH, renderEntryScreen, typeEntryText } from '../../test/renderEntryScreen';

const DATA = {
  people: [buildPerson()],
  entries: [buildEntry({ id: 'lunch', text: 'Lunch' })],
  entryPeople: [{ entryId: 'lunch', personId: 'sam', note: null }],
};

describe('date parameter', () => {
  it.each([
    ['2027-02-30', 'There’s no such day'],
    ['soon', 'There’s no such day'],
    ['2027-01-09', 'Still to come'],
  ])('answers %s with "%s"', async (date, expectedTitle) => {
    await renderEntryScreen({}, `/entry/${date}`);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens an existing entry that is dated after today', async () => {
    const entries = [buildEntry({ date: '2027-01-09', text: 'Auckland' })];

    await renderEntryScreen({ entries }, '/entry/2027-01-09');

    expect(screen.getByLabelText('The day')).toHaveDisplayValue('Auckland');
  });

  it('stores nothing for a date that is only opened', async () => {
    const { getStoredContent } = await renderEntryScreen();

    await advanceClock(2000);

    expect(await getStoredContent()).toBeNull();
  });
});

describe('personId parameter', () => {
  const path = `${ENTRY_PATH}?personId=sam`;

  it('attaches the person', async () => {
    const { getStoredContent } = await renderEntryScreen({ people: DATA.people }, path);

    expect(await getStoredContent()).toMatchObject({ attendees: [{ personId: 'sam' }] });
  });

  it('focuses their note', async () => {
    await renderEntryScreen(DATA, path);

    expect(screen.getByLabelText('Note about Sam Rivera')).toHaveProp('autoFocus', true);
  });

  it('does not focus their note again when the entry is reloaded', async () => {
    await renderEntryScreen(DATA, path);
    await pushRoute(ENTRY_PATH);
    typeEntryText('Dinner');

    await pressButton('Back');
    await advanceClock();

    expect(screen.getByLabelText('Note about Sam Rivera')).toHaveProp('autoFocus', false);
  });

  it('keeps the note of a person who is attached already', async () => {
    const entryPeople = [{ entryId: 'lunch', personId: 'sam', note: 'Renewal' }];

    const { getStoredContent } = await renderEntryScreen({ ...DATA, entryPeople }, path);

    expect(await getStoredContent()).toMatchObject({ attendees: [{ note: 'Renewal' }] });
  });

  it('ignores an unknown person', async () => {
    const { getStoredContent } = await renderEntryScreen({}, path);

    expect(await getStoredContent()).toBeNull();
  });
});

describe('removing an attendee', () => {
  it('does not ask if they have no note', async () => {
    const { getStoredContent } = await renderEntryScreen(DATA);

    await pressButton('Remove Sam Rivera');

    expect(await getStoredContent()).toEqual({ text: 'Lunch', attendees: [] });
  });

  it('asks first if a note was just typed', async () => {
    await renderEntryScreen(DATA);
    fireEvent.changeText(screen.getByLabelText('Note about Sam Rivera'), 'Renewal');

    await pressButton('Remove Sam Rivera');

    expect(screen.getByText('Remove Sam from this entry?')).toBeOnTheScreen();
  });
});

describe('deleting the entry', () => {
  it('returns to the journal', async () => {
    await renderEntryScreen(DATA);

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('Your journal starts today')).toBeOnTheScreen();
  });

  it('cancels a pending autosave', async () => {
    const { getStoredContent } = await renderEntryScreen(DATA);
    typeEntryText('Dinner');

    await pressButton('Delete entry');
    await pressButton('Delete');
    await advanceClock(10_000);

    expect(await getStoredContent()).toBeNull();
  });

  it('still saves pending text if the deletion fails', async () => {
    const { onStatement, getStoredContent } = await renderEntryScreen(DATA);
    onStatement.mockImplementation((source) => {
      if (source.startsWith('DELETE FROM entries')) throw new Error('Injected failure');
    });
    typeEntryText('Dinner');

    await pressButton('Delete entry');
    await pressButton('Delete');
    await advanceClock(2000);

    expect(await getStoredContent()).toMatchObject({ text: 'Dinner' });
  });
});
