export const notes = {
  label: 'Note',
  optionalLabel: 'Note (optional)',
  placeholder: 'What’s it for?',
} as const;
