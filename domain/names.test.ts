import { getInitials, getNameKey } from './names';

it.each([
  ['Sam Rivera', 'SR'],
  ['émile', 'É'],
  ['Ana de la Cruz', 'AC'],
  ['Sam (work)', 'SW'],
  ['🌻 Sunny', 'S'],
  ['🌻', '🌻'],
  ['田中花子', '田'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([' CAFÉ ', 'Cafe\u0301'])('gives %j the name key of café', (name) => {
  expect(getNameKey(name)).toBe('café');
});
