export const importing = {
  importing: {
    title: 'Import attendance',
  },
} as const;
