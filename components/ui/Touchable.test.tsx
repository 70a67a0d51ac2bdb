import { render } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';

import { pressButton } from '../../test/pressButton';
import { Touchable } from './Touchable';

it('ignores a press while the promise of the previous one is pending', async () => {
  const handlePress = jest.fn(() => new Promise(() => {}));
  render(<Touchable aria-label="Save" onPress={handlePress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(handlePress).toHaveBeenCalledTimes(1);
});

it('accepts a press once the promise of the previous one has resolved', async () => {
  const handlePress = jest.fn(() => Promise.resolve());
  render(<Touchable aria-label="Save" onPress={handlePress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(handlePress).toHaveBeenCalledTimes(2);
});

it('ignores a press after its screen has lost focus', async () => {
  const handlePress = jest.fn();
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Touchable aria-label="Open" onPress={handlePress} />
    </NavigationContext>,
  );

  await pressButton('Open');

  expect(handlePress).not.toHaveBeenCalled();
});
