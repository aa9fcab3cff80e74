export const send = {
  title: 'Send',
  pickerTitle: 'Send to',
  amount: '{{name}} gets',
  payFrom: 'Pay from',
  balance: 'Available {{amount}}',
  note: 'Note',
  noteOptional: 'Note (optional)',
  notePlaceholder: 'What’s it for?',
  reviewTitle: 'Send money',
  successTitle: 'Sent',
} as const;
