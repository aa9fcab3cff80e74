import { buildListItems } from './listItems';

const TRANSACTIONS = [
  { id: 'evening', createdAt: new Date(2027, 0, 5, 23, 59).toISOString() },
  { id: 'morning', createdAt: new Date(2027, 0, 5, 0, 0).toISOString() },
  { id: 'earlier', createdAt: new Date(2027, 0, 4, 23, 59).toISOString() },
];

it('puts a header before each local day', () => {
  expect(buildListItems(TRANSACTIONS, (row) => row.createdAt).map(({ key }) => key)).toEqual([
    '2027-01-05',
    'evening',
    'morning',
    '2027-01-04',
    'earlier',
  ]);
});

it('marks the last row of each day', () => {
  const lastRows = buildListItems(TRANSACTIONS, (row) => row.createdAt).filter(
    ({ isLast }) => isLast,
  );

  expect(lastRows.map(({ key }) => key)).toEqual(['morning', 'earlier']);
});
