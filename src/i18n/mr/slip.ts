import type { Catalogue } from '../catalogue';

export const slip: Pick<Catalogue, 'slip'> = {
  slip: {
    title: 'पावती',
  },
};
