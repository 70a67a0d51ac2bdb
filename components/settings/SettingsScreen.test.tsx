import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

it('counts groups and tags together', async () => {
  await renderApp('/settings', {
    data: {
      groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
      tags: [{ id: 'buyer', name: 'buyer' }],
    },
  });

  expect(await screen.findByRole('button', { name: 'Groups and tags' })).toHaveTextContent(/2/);
});
