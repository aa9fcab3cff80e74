import { mergeFirstPage } from './refresh';

function buildPage(ids, next = 'cursor') {
  return { results: [...ids].map((id) => ({ id })), next };
}

const LIST = { pages: [buildPage('cde'), buildPage('fgh', 'last')], pageParams: [{}, 'cursor'] };

it.each([
  ['adds new rows above the loaded ones', 'abc', 'abcdefgh'],
  ['removes a deleted row', 'cef', 'cefgh'],
  ['lists a row that moved up once', 'gcd', 'gcdefh'],
  ['starts again when no loaded row is on the first page', 'xyz', 'xyz'],
])('%s', (_title, firstPageIds, expectedIds) => {
  const { pages } = mergeFirstPage(LIST, buildPage(firstPageIds));

  expect(pages.flatMap(({ results }) => results.map(({ id }) => id)).join('')).toBe(expectedIds);
});

it('continues from the cursor of the last loaded page', () => {
  expect(mergeFirstPage(LIST, buildPage('abc')).pages.at(-1).next).toBe('last');
});
