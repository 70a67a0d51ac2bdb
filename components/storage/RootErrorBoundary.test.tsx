import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderApp';
import { Button } from '../ui/Button';

function ThrowingScreen() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('Render failed');
  return <Button label="Throw" onPress={() => setShouldThrow(true)} />;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('remounts the app on request after a render error', async () => {
  await renderWithProviders(<ThrowingScreen />);
  await pressButton('Throw');

  await pressButton('Reopen Kithmap');

  expect(screen.getByRole('button', { name: 'Throw' })).toBeOnTheScreen();
});

it('exports the data on request after a render error', async () => {
  const { fakes } = await renderWithProviders(<ThrowingScreen />, { data: buildFullSnapshot() });
  await pressButton('Throw');

  await pressButton('Export backup');

  expect(JSON.parse(fakes.backupFileService.sharedFiles[0].text)).toMatchObject(
    buildFullSnapshot(),
  );
});
