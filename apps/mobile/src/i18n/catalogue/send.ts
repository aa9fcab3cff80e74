export const send = {
  title: 'Send',
  pickerTitle: 'Send to',
  amount: '{{name}} gets',
  payFrom: 'Pay from',
  balance: 'Available {{amount}}',
  unpayableLink: 'You can’t pay this link',
  chooseContact: 'Choose a contact',
  reviewTitle: 'Send money',
  successTitle: 'Sent',
} as const;
