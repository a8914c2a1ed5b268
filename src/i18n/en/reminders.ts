export const reminders = {
  reminders: {
    title: 'Reminders',
  },
} as const;
