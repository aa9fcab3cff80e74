export const navigation = {
  home: 'Home',
  assistant: 'Assistant',
  tabs: 'Tabs',
  activity: 'Activity',
  openRequests_one: '{{count}} open request',
  openRequests_other: '{{count}} open requests',
  openMenu: 'Open actions',
  closeMenu: 'Close actions',
  actions: {
    assistant: { title: 'Ask Dito', subtitle: 'Say it or type it in your own words' },
    send: { title: 'Send', subtitle: 'Pay anyone, in any currency' },
    request: { title: 'Request', subtitle: 'Ask someone to pay you' },
    exchange: { title: 'Exchange', subtitle: 'Convert between currencies' },
    addExpense: { title: 'Add expense', subtitle: 'Split a bill on a shared tab' },
    recurring: { title: 'Recurring', subtitle: 'Pay weekly or monthly' },
    pix: { title: 'Pay in Brazil', subtitle: 'Scan a Pix code or enter a key' },
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be old or incomplete.',
    action: 'Go to Home',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Dito couldn’t show this screen. Your money isn’t affected.',
    action: 'Try again',
  },
} as const;
