import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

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

it('keeps its defaultValue while text is typed', () => {
  render(createEditor('First'));

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Second');

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'First');
});

it('makes the typed text its defaultValue when the font scale changes', () => {
  render(createEditor('First'));
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Second');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }));

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'Second');
});
