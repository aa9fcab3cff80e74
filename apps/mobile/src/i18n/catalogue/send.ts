export const send = {
  title: 'Send',
  pickerTitle: 'Send to',
  amount: '{{name}} gets',
  payFrom: 'Pay from',
  balance: 'Available {{amount}}',
  reviewTitle: 'Send money',
  successTitle: 'Sent',
} as const;
