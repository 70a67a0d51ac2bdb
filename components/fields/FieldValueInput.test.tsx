import { fireEvent, screen } from '@testing-library/react-native';

import type { FieldType } from '../../domain/types';
import { renderWithProviders } from '../../test/renderApp';
import { FieldValueInput } from './FieldValueInput';

async function renderInput(type: FieldType, text: string) {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <FieldValueInput field={{ name: 'Renewal', type }} text={text} onChangeText={onChangeText} />,
  );
  return onChangeText;
}

it('gives a number an iOS keyboard that has a minus sign', async () => {
  await renderInput('number', '');

  expect(screen.getByLabelText('Renewal')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});

it('reports the picked date as a LocalDate', async () => {
  const onChangeText = await renderInput('date', '');

  fireEvent.press(screen.getByRole('button', { name: 'Renewal: Choose a date' }));
  fireEvent.changeText(await screen.findByLabelText('Date'), '2027-03-31');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChangeText).toHaveBeenCalledWith('2027-03-31');
});

it('clears a date', async () => {
  const onChangeText = await renderInput('date', '2027-03-31');

  fireEvent.press(screen.getByRole('button', { name: 'Clear Renewal' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
