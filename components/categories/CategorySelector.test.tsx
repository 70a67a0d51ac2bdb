import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../test/renderApp';
import { TagSelector } from './TagSelector';

const FORTY_TAGS = Array.from({ length: 40 }, (_, index) => ({
  id: `tag-${index}`,
  name: `topic ${index}`,
}));

function TagForm({ initialIds = [] }: { initialIds?: string[] }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return <TagSelector selectedIds={selectedIds} onChange={setSelectedIds} />;
}

async function addTag(name: string) {
  await userEvent.press(screen.getByRole('button', { name: 'New tag' }));
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
}

it('selects a tag that it creates', async () => {
  await renderWithProviders(<TagForm />);

  await addTag('buyer');

  expect(await screen.findByRole('checkbox', { name: '# buyer' })).toBeChecked();
});

it.each([' LISBON ', '#Lisbon', '# Lisbon'])('selects the existing tag for "%s"', async (name) => {
  await renderWithProviders(<TagForm />, { data: { tags: [{ id: 'lisbon', name: 'Lisbon' }] } });

  await addTag(name);

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent('# Lisbon');
});

it('shows 8 of 40 tags, plus the selected one', async () => {
  await renderWithProviders(<TagForm initialIds={['tag-39']} />, { data: { tags: FORTY_TAGS } });

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(8);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('# topic 39');
});

it('keeps the chip of a deselected tag', async () => {
  await renderWithProviders(<TagForm initialIds={['tag-39']} />, { data: { tags: FORTY_TAGS } });

  await userEvent.press(screen.getByRole('checkbox', { name: '# topic 39' }));

  expect(screen.getByRole('checkbox', { name: '# topic 39' })).not.toBeChecked();
});
