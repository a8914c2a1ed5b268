import type { Catalogue } from '../catalogue';

export const copies: Pick<Catalogue, 'copies'> = {
  copies: {
    title: 'अपने आप बनी कॉपियाँ',
  },
};
