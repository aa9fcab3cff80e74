export const push = {
  channelName: 'Payments and requests',
  promptTitle: 'Know when money moves',
  promptMessage: 'Get a notification when you’re paid or someone asks you for money.',
  promptAction: 'Turn on notifications',
} as const;
