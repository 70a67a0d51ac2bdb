import { fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { NodeVisibility } from '../../domain/map/mapFilter';
import type { Snapshot } from '../../domain/types';
import { openTab } from '../../hooks/openTab';
import { useAppSelector } from '../../store/hooks';
import { selectMapFilterResult } from '../../store/mapFilter';
import { selectPeople } from '../../store/selectors';
import { buildConnection, buildPerson } from '../../test/builders';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { FilterBar } from '../filter/FilterBar';
import { InsightsScreen } from './InsightsScreen';

jest.mock('../../hooks/openTab');

/** The triangle Ada, Bea, Cleo with the leaf Dev; the pair Eli, Finn; the isolated Gus and Hana. */
const NETWORK: Partial<Snapshot> = {
  people: ['Ada', 'Bea', 'Cleo', 'Dev', 'Eli', 'Finn', 'Gus', 'Hana'].map((id, index) =>
    buildPerson({
      id,
      x: index * 100,
      y: 0,
      createdAt: '2020-01-01T12:00:00.000Z',
      isOverdueExempt: id !== 'Ada',
    }),
  ),
  connections: [
    buildConnection(['Ada', 'Bea']),
    buildConnection(['Bea', 'Cleo']),
    buildConnection(['Cleo', 'Ada']),
    buildConnection(['Cleo', 'Dev']),
    buildConnection(['Eli', 'Finn']),
  ],
  groups: [{ id: 'club', name: 'Climbing', color: '#E39AA6' }],
  personGroups: ['Eli', 'Finn'].map((personId) => ({ personId, groupId: 'club' })),
};

function FilteredNames({ visibility }: { visibility: NodeVisibility }) {
  const { visibilities } = useAppSelector(selectMapFilterResult);
  const names = useAppSelector(selectPeople)
    .filter((_, index) => visibilities[index] === visibility)
    .map(({ name }) => name);
  return <Text testID={visibility}>{names.sort().join(' ')}</Text>;
}

function renderInsights() {
  return renderWithProviders(
    <>
      <InsightsScreen />
      <FilterBar onSheetHeightChange={jest.fn()} />
      <FilteredNames visibility="matched" />
      <FilteredNames visibility="dimmed" />
    </>,
    { data: NETWORK },
  );
}

async function pressItem(cardTitle: string, itemTitle: string) {
  fireEvent.press(within(screen.getByLabelText(cardTitle)).getByText(itemTitle));
  await screen.findByLabelText(/^Remove filter/);
}

function getFilteredNames() {
  return {
    matched: screen.getByTestId('matched').props.children,
    dimmed: screen.getByTestId('dimmed').props.children,
  };
}

it.each([
  ['Overdue', 'Ada', { matched: 'Ada', dimmed: 'Bea Cleo' }],
  ['Clusters', 'Around Cleo', { matched: 'Ada Bea Cleo Dev', dimmed: '' }],
  ['Key connectors', 'Cleo', { matched: 'Cleo Dev', dimmed: 'Ada Bea' }],
  ['Isolated', 'Hana', { matched: 'Hana', dimmed: '' }],
  ['Thin', 'Dev', { matched: 'Dev', dimmed: 'Cleo' }],
  ['Weak bridges', 'Climbing', { matched: 'Eli Finn', dimmed: '' }],
])('filters the map to the item of "%s" named %s', async (cardTitle, itemTitle, expectedNames) => {
  await renderInsights();

  await pressItem(cardTitle, itemTitle);

  expect(getFilteredNames()).toEqual(expectedNames);
});

it.each([
  ['Overdue', { matched: 'Ada', dimmed: '' }],
  ['Clusters', { matched: 'Ada Bea Cleo Dev', dimmed: '' }],
  ['Key connectors', { matched: 'Cleo', dimmed: 'Ada Bea Dev' }],
  ['Isolated', { matched: 'Gus Hana', dimmed: '' }],
  ['Thin', { matched: 'Dev Eli Finn', dimmed: 'Cleo' }],
  ['Weak bridges', { matched: 'Eli Finn', dimmed: '' }],
])('filters the map to all items of "%s"', async (cardTitle, expectedNames) => {
  await renderInsights();

  await pressButton(`Show all on map: ${cardTitle}`);

  expect(getFilteredNames()).toEqual(expectedNames);
});

it('opens the map when an item is pressed', async () => {
  jest.mocked(openTab).mockClear();
  await renderInsights();

  await pressItem('Isolated', 'Hana');

  expect(openTab).toHaveBeenCalledWith('/');
});

it('replaces the groups that the filter had selected', async () => {
  await renderInsights();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Climbing' }));

  await pressItem('Isolated', 'Hana');

  expect(getFilteredNames().matched).toBe('Hana');
});
