import { fireEvent, render, screen } from '@testing-library/react-native';

import { LongTextEditor } from './LongTextEditor';

function createEditor(initialText: string) {
  return (
    <LongTextEditor
      variant="boxed"
      label="Notes"
      initialText={initialText}
      onChangeText={jest.fn()}
    />
  );
}

it('keeps its defaultValue when initialText changes', () => {
  render(createEditor('First'));

  screen.rerender(createEditor('Second'));

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'First');
});

// The mocked safe-area frame is 640 points tall.
it.each([
  [24, 128],
  [200, 200],
  [50_000, 256],
])('gives content of height %i a height of %i', (height, expectedHeight) => {
  render(createEditor(''));

  fireEvent(screen.getByLabelText('Notes'), 'contentSizeChange', {
    nativeEvent: { contentSize: { width: 300, height } },
  });

  expect(screen.getByLabelText('Notes')).toHaveStyle({ minHeight: expectedHeight, maxHeight: 256 });
});
