export const copies = {
  copies: {
    title: 'Automatic copies',
  },
} as const;
