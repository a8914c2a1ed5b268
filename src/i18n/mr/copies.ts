import type { Catalogue } from '../catalogue';

export const copies: Pick<Catalogue, 'copies'> = {
  copies: {
    title: 'आपोआप झालेल्या प्रती',
  },
};
