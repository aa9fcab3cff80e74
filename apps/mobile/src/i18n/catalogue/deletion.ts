export const deletion = {
  title: 'Leaving Dito?',
  confirmTitle: 'Delete your account?',
  requested: 'Requested. It closes once it’s empty.',
  requestedOn: 'Deletion requested on {{date}}',
  withdraw: 'Keep my account',
  closed: 'Your account is closed and your data is erased.',
  ready: {
    message: 'Your account is empty, so it closes as soon as you confirm.',
    requested: 'Your account is empty and will close in the next few minutes.',
    action: 'Delete my account',
    confirmMessage: 'Your account closes now and your data is erased. This can’t be undone.',
    confirm: 'Delete for good',
  },
  blocked: {
    message: 'You can ask now. Your account closes by itself once it’s empty.',
    requested: 'Your account closes once the items below are cleared.',
    action: 'Request deletion',
    confirmMessage:
      'As soon as your account is empty, it closes and your data is erased. Until then you can change your mind.',
    confirm: 'Delete when empty',
  },
  blockers: {
    title: 'Before it can close',
    balance: 'Withdraw or send {{amount}}',
    savingsTitle: 'Savings',
    savings: 'Take out {{amount}}',
    interestTitle: 'Interest',
    interest: '{{amount}} is paid to you on the 1st',
    owes: 'Settle the {{amount}} you owe',
    isOwed: 'Collect the {{amount}} you’re owed',
    pending: '{{amount}} is still pending',
  },
  erased: {
    title: 'What we erase',
    message:
      'Your name, email, ID photos, cards, contacts and Assistant conversation. Open requests and recurring transfers are cancelled.',
  },
  kept: {
    title: 'What we keep',
    message:
      'The amounts and dates of past payments, without your name. Other people keep the notes and expenses you shared with them.',
  },
} as const;
