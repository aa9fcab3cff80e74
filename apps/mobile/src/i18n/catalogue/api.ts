export const api = {
  timeout: 'This is taking too long. Check your connection and try again.',
  networkError: 'We couldn’t reach Dito. Check your connection and try again.',
  unexpectedError: 'Something went wrong on our side. Try again in a moment.',
  offline: 'You’re offline',
  unreachable: 'We can’t reach Dito',
  nextPageFailed: 'We couldn’t load more.',
  refreshFailed: 'We couldn’t refresh this',
  asOf: 'Up to date as of {{time}}',
  notCached: 'This will load as soon as you’re connected again.',
  notFoundTitle: 'This isn’t available',
  notFoundMessage: 'It may have been removed, or it belongs to another account.',
} as const;
