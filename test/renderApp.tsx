import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../components/shell/AppProviders';
import type { SqlConnection } from '../db/sqlConnection';
import { createFakeServices, type FakeServices } from '../dev/fakes/fakeServices';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { Snapshot } from '../domain/types';
import { createFakeDatabaseService } from './createFakeDatabaseService';
import { createTestDatabase } from './createTestDatabase';

type RenderOptions = {
  data?: Partial<Snapshot>;
  /** Reuses a database as it is, as a relaunch does; `data` is then ignored. */
  connection?: SqlConnection;
  fakes?: FakeServices;
};

async function createSeededConnection(data?: Partial<Snapshot>) {
  const connection = openNodeConnection();
  await createTestDatabase(data, connection);
  return connection;
}

/** Renders `element` inside the app's providers, over real SQLite, and waits until it is mounted. */
export async function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  const connection = options.connection ?? (await createSeededConnection(options.data));
  const fakes = options.fakes ?? createFakeServices();
  const services = { ...fakes, databaseService: createFakeDatabaseService(connection) };

  render(
    <AppProviders services={services}>
      <View testID="app-content">{element}</View>
    </AppProviders>,
  );
  await waitFor(() => screen.getByTestId('app-content', { includeHiddenElements: true }));
  return { connection, fakes };
}

/** Renders the whole app at the route `path`. */
export function renderApp(path: string, options?: RenderOptions) {
  return renderWithProviders(
    <ExpoRoot context={getMockContext('./app')} location={path} />,
    options,
  );
}
