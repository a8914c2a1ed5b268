export const slip = {
  slip: {
    title: 'Slip',
  },
} as const;
