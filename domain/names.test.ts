import { getFirstName, getInitials, getNameKey } from './names';

it.each([
  ['Sam Rivera', 'SR'],
  ['émile', 'É'],
  ['Ana de la Cruz', 'AC'],
  ['Sam (work)', 'SW'],
  ['🌻 Sunny', 'S'],
  ['🌻', '🌻'],
  ['田中花子', '田'],
  ['+1 202 555 0113', '#'],
  ['5', '5'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([' CAFÉ ', 'Cafe\u0301'])('gives %j the name key of café', (name) => {
  expect(getNameKey(name)).toBe('café');
});

it.each([
  ['Sam Rivera', 'Sam'],
  ['🌻 Sunny', 'Sunny'],
  ['Dr. Ada Lin', 'Ada'],
  ['Ivy, red coat', 'Ivy'],
  ['Mrs. Smith', 'Mrs. Smith'],
  ['Sam’s mom', 'Sam’s mom'],
])('takes the first name of %s to be %s', (name, expectedFirstName) => {
  expect(getFirstName(name)).toBe(expectedFirstName);
});
