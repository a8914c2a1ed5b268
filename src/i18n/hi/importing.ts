import type { Catalogue } from '../catalogue';

export const importing: Pick<Catalogue, 'importing'> = {
  importing: {
    title: 'हाज़िरी लाएँ',
  },
};
