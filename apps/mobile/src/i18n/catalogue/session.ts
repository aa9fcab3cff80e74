export const session = {
  signOut: 'Sign out',
  expired: 'You were signed out. Sign in again to continue.',
  locked: {
    none: {
      title: 'Verify your identity first',
      message: 'It takes about two minutes, and then you can add, send and save money.',
      action: 'Verify identity',
    },
    pending: {
      title: 'We’re checking your details',
      message: 'You can move money as soon as you’re verified. We’ll let you know.',
      action: 'See status',
    },
    rejected: {
      title: 'We couldn’t verify you',
      message: 'Check what went wrong and send your details again.',
      action: 'Try again',
    },
  },
  needsConnection: 'Moving money needs a connection. We’ll reconnect as soon as we can.',
} as const;
