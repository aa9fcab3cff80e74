import { getInitials } from './Avatar';

it.each([
  ['Alex da Silva', 'AS'],
  ['élodie', 'É'],
  ['@sam', 'S'],
  ['🎉 Party', 'P'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
