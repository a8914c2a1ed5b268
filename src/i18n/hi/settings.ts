import type { Catalogue } from '../catalogue';

export const settings: Pick<Catalogue, 'settings'> = {
  settings: {
    language: 'भाषा',
    theme: 'रंग',
    device: 'फ़ोन के मुताबिक़',
    light: 'हल्का',
    dark: 'गहरा',
    privacy: 'न अकाउंट, न विज्ञापन, न ट्रैकिंग। आपका हिसाब इसी फ़ोन में रहता है।',
    version: '{{app}}, वर्ज़न {{version}}',
  },
};
