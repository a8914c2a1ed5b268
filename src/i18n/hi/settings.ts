import type { Catalogue } from '../catalogue';

export const settings: Pick<Catalogue, 'settings'> = {
  settings: {
    language: 'भाषा',
    theme: 'रंग',
    device: 'फ़ोन के मुताबिक़',
    light: 'हल्का',
    dark: 'गहरा',
  },
};
