import { formatCardNumber, formatExpiry, parseCardValues } from './cardInput';

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['4'.repeat(30), '4444 4444 4444 4444 444'],
])('formats the card number %p as %p', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

it.each([
  ['1', '1'],
  ['8', '08'],
  ['08/', '08'],
  ['1229', '12/29'],
  ['1/29', '01/29'],
  ['08/2029', '08/29'],
  ['08/291', '08/29'],
])('formats the expiry date %p as %p', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

it('parses the form into the fields of the API', () => {
  expect(parseCardValues({ number: '4242 4242', expiry: '08/29', securityCode: '012' })).toEqual({
    number: '42424242',
    expiryMonth: 8,
    expiryYear: 2029,
    securityCode: '012',
  });
});
