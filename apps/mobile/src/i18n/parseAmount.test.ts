import fc from 'fast-check';

import { CURRENCY_CODES } from './currencies';
import { getMoneyParts } from './money';
import { parseAmount, validateAmount } from './parseAmount';

const ENGLISH = { decimal: '.', grouping: ',' };
const BRAZILIAN = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u202F' };
const SWISS = { decimal: '.', grouping: '’' };

describe('parseAmount', () => {
  it.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['1,470', 147_000],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1.234.567', 123_456_700],
    ['1 470', 147_000],
    ['.5', 50],
    ['15.', 1500],
    ['007', 700],
    [' 20 ', 2000],
    ['0.29', 29],
    ['999999999.99', 99_999_999_999],
  ])('reads "%s" as %i cents in English', (text, expectedMinor) => {
    expect(parseAmount(text, 'USD', ENGLISH).amountMinor).toBe(expectedMinor);
  });

  it.each([
    ['', 'empty'],
    ['0', 'zero'],
    ['0,00', 'zero'],
    ['-5', 'negative'],
    ['10.555', 'tooManyDecimals'],
    ['0,123', 'tooManyDecimals'],
    ['1234,567', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
    ['9'.repeat(400), 'tooLarge'],
    ['1e5', 'invalid'],
    ['1,23,456', 'invalid'],
    ['1,234,56', 'invalid'],
    ['15 38', 'invalid'],
  ])('refuses "%s" as %s', (text, expectedError) => {
    expect(parseAmount(text, 'USD', ENGLISH).error).toBe(expectedError);
  });

  it('reads a point before three digits as grouping where the locale groups with points', () => {
    expect(parseAmount('10.555', 'BRL', BRAZILIAN).amountMinor).toBe(1_055_500);
  });

  it('refuses a comma before three digits where the locale groups with points', () => {
    expect(parseAmount('1,470', 'BRL', BRAZILIAN).error).toBe('tooManyDecimals');
  });

  it('reads yen as whole units', () => {
    expect(parseAmount('1,470', 'JPY', ENGLISH).amountMinor).toBe(1470);
  });

  it('refuses decimals for yen', () => {
    expect(parseAmount('14.5', 'JPY', ENGLISH).error).toBe('decimalsNotAllowed');
  });

  it('reads back every formatted amount', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom(...CURRENCY_CODES),
      fc.constantFrom(ENGLISH, BRAZILIAN, FRENCH, SWISS),
      (amountMinor, currency, separators) => {
        const { integer, fraction } = getMoneyParts(amountMinor, currency, { separators });
        return parseAmount(integer + fraction, currency, separators).amountMinor === amountMinor;
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('returns an error or a positive safe integer for any text', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(...'0159., -e') }), (text) => {
      const { amountMinor } = parseAmount(text, 'USD', ENGLISH);
      return amountMinor === null || (Number.isSafeInteger(amountMinor) && amountMinor > 0);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('validateAmount', () => {
  it.each([
    ['0', 'Enter an amount greater than 0.'],
    ['-5', 'The amount can’t be negative.'],
    ['10.555', 'USD amounts have at most 2 decimal places, like 15.50.'],
    ['12345678901', 'That amount is too large.'],
  ])('explains what is wrong with "%s"', (text, expectedMessage) => {
    expect(validateAmount(text, 'USD')).toBe(expectedMessage);
  });
});
