import { fireEvent, screen } from '@testing-library/react-native';

import { getEntryContent } from '../db/entryRepository';
import { interceptStatements } from '../dev/fakes/interceptStatements';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { Snapshot } from '../domain/types';
import { createTestDatabase } from './createTestDatabase';
import { pushRoute } from './pushRoute';
import { renderApp } from './renderApp';

const ENTRY_DATE = '2027-01-05';

export const ENTRY_PATH = `/entry/${ENTRY_DATE}`;

export function typeEntryText(text: string) {
  fireEvent.changeText(screen.getByLabelText('The day'), text);
}

/** Opens `path` above the Journal tab on 2027-01-08. `onStatement` can observe or fail SQL. */
export async function renderEntryScreen(data: Partial<Snapshot> = {}, path = ENTRY_PATH) {
  jest.setSystemTime(new Date('2027-01-08T12:00'));
  const connection = openNodeConnection();
  const database = await createTestDatabase(data, connection);
  const onStatement = jest.fn((_source: string) => {});

  await renderApp('/journal', { connection: interceptStatements(connection, onStatement) });
  await screen.findByText('Today');
  await pushRoute(path);
  return { onStatement, getStoredContent: () => getEntryContent(database, ENTRY_DATE) };
}
