import type { Catalogue } from '../catalogue';

export const year: Pick<Catalogue, 'year'> = {
  year: {
    title: 'साल',
  },
};
