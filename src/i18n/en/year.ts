export const year = {
  year: {
    title: 'Year',
  },
} as const;
