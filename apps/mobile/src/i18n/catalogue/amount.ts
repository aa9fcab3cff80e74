export const amount = {
  label: 'Amount',
  available: 'Available {{amount}}',
  useAll: 'Use all',
  hidden: 'Amount hidden',
  spokenPositive: 'plus {{amount}}',
  spokenNegative: 'minus {{amount}}',
  chooseCurrency: 'Choose a currency',
  changeCurrency: 'Change currency, {{currency}}',
  errors: {
    empty: 'Enter an amount.',
    invalid: 'Enter the amount in digits, like {{example}}.',
    negative: 'The amount can’t be negative.',
    zero: 'Enter an amount greater than 0.',
    tooManyDecimals: '{{currency}} amounts have at most 2 decimal places, like {{example}}.',
    decimalsNotAllowed: '{{currency}} amounts have no decimals. Enter a whole number.',
    tooLarge: 'That amount is too large.',
  },
} as const;
