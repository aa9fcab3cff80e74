export const push = {
  channelName: 'Payments and requests',
  promptTitle: 'Know when you’re paid',
  promptAction: 'Turn on notifications',
} as const;
