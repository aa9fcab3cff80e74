import fc from 'fast-check';

import { applyAmountEdit, formatAmountText, groupAmountText } from './amountInput';
import { parseAmount } from './parseAmount';

const ENGLISH = { decimal: '.', grouping: ',' };
const BRAZILIAN = { decimal: ',', grouping: '.' };

function typeKeys(keys, separators) {
  return [...keys].reduce(
    (text, key) => applyAmountEdit(text, groupAmountText(text, separators) + key, separators),
    '',
  );
}

it.each([
  ['1234567', '1,234,567'],
  ['1234,5', '1,234.5'],
  ['15,38', '15,38'],
  ['1.234,56', '1.234,56'],
])('displays the keys "%s" as "%s"', (keys, expectedText) => {
  expect(groupAmountText(typeKeys(keys, ENGLISH), ENGLISH)).toBe(expectedText);
});

it('does not turn displayed grouping into decimals when the last digit is deleted', () => {
  expect(applyAmountEdit('1234', '1,23', ENGLISH)).toBe('123');
});

it.each([
  ['12345', '1,23456', '123456'],
  ['1234', '12,3', '123'],
])('edits %s although the field "%s" has outdated grouping', (text, editedText, expectedText) => {
  expect(applyAmountEdit(text, editedText, ENGLISH)).toBe(expectedText);
});

it('inserts a digit in the middle of a grouped amount', () => {
  expect(applyAmountEdit('1234', '1,9234', ENGLISH)).toBe('19234');
});

it('keeps the separators of text pasted over a grouped amount', () => {
  expect(applyAmountEdit('1234', '1,50', ENGLISH)).toBe('1,50');
});

it.each([
  [123_450, '1234.50'],
  [2000, '20'],
])('prefills %i cents as "%s"', (amountMinor, expectedText) => {
  expect(formatAmountText(amountMinor, 'USD', ENGLISH)).toBe(expectedText);
});

it('gives typed keys the value that they have without live grouping', () => {
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(...'0123456789.,'), maxLength: 12 }),
    fc.constantFrom(ENGLISH, BRAZILIAN),
    (keys, separators) => {
      expect(parseAmount(typeKeys(keys, separators), 'USD', separators)).toEqual(
        parseAmount(keys, 'USD', separators),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
