import { searchCountries } from './searchCountries';

const COUNTRIES = [
  { code: 'CI', name: 'Côte d’Ivoire' },
  { code: 'UA', name: 'Ukraine' },
  { code: 'GB', name: 'United Kingdom' },
];

function searchCodes(searchText) {
  return searchCountries(COUNTRIES, searchText, 'UA').map(({ code }) => code);
}

it('lists the device’s country first', () => {
  expect(searchCodes('')).toEqual(['UA', 'CI', 'GB']);
});

it('ignores case, accents and outer spaces', () => {
  expect(searchCodes(' COTE ')).toEqual(['CI']);
});

it('lists a match by alias before a match by name', () => {
  expect(searchCodes('uk')).toEqual(['GB', 'UA']);
});
