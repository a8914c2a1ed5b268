import type { Catalogue } from '../catalogue';

export const settings: Pick<Catalogue, 'settings'> = {
  settings: {
    language: 'भाषा',
    theme: 'रंग',
    device: 'फोनप्रमाणे',
    light: 'फिकट',
    dark: 'गडद',
  },
};
