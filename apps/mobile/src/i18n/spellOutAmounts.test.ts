import { CURRENCY_CODES } from './currencies';
import { formatMoney, formatSpokenMoney } from './money';
import { spellOutAmounts } from './spellOutAmounts';

it.each(CURRENCY_CODES)('reads a negative %s amount as Amount does', (currency) => {
  expect(spellOutAmounts(formatMoney(-1234_56, currency))).toBe(
    formatSpokenMoney(-1234_56, currency),
  );
});

it('keeps the sentence around the amounts', () => {
  expect(spellOutAmounts('You have €45.00, or CA$1.234,50.')).toBe(
    'You have 45.00 euros, or 1.234,50 Canadian dollars.',
  );
});
