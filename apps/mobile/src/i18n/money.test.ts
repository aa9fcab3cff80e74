import { formatMoney, formatPercent, formatRate, formatSpokenMoney } from './money';

it.each([
  [123_450, 'USD', '$1,234.50'],
  [5, 'EUR', '€0.05'],
  [0, 'GBP', '£0.00'],
  [-2500, 'BRL', '−R$25.00'],
  [1470, 'JPY', '¥1,470'],
  [99_999_999_999, 'MXN', 'MX$999,999,999.99'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

it('prefixes a signed positive amount with a plus', () => {
  expect(formatMoney(100, 'USD', { signed: true })).toBe('+$1.00');
});

it('uses the separators of the region', () => {
  const separators = { decimal: ',', grouping: '.' };

  expect(formatMoney(123_456, 'BRL', { separators })).toBe('R$1.234,56');
});

it('spells out the sign and currency for screen readers', () => {
  expect(formatSpokenMoney(-2500, 'BRL')).toBe('minus 25.00 Brazilian reais');
});

it.each([
  ['0.9215000000', '0.9215'],
  ['5.4', '5.40'],
  ['151.234567', '151.23'],
  ['0.0066123456', '0.0066123'],
])('shows the rate %s as %s', (rate, expectedText) => {
  expect(formatRate(rate, 'USD', 'EUR')).toBe(`1 USD = ${expectedText} EUR`);
});

it('formats basis points as a percentage', () => {
  expect(formatPercent(475)).toBe('4.75%');
});
